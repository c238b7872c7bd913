import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { reportsApi } from '@/api/reports'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services'
import { createUploadBody, type UploadFile } from '@/services/upload-file'
import { openPreview } from './reports'
import { useWrite, type Write } from './useWrite'

type UploadInput = { file: UploadFile; month: string | undefined }

export type ReportUpload = Write<UploadInput> & {
  /** From 0 to 1. At 1, the server is reading the file. */
  sentFraction: number
  pickAndSubmit: (month: string | undefined) => Promise<void>
  cancel: () => void
}

/** Uploads a report and opens its preview. Leaving the screen cancels the upload. */
export function useReportUpload(): ReportUpload {
  const { t } = useTranslation()
  const { reportPicker } = useServices()
  const [sentFraction, setSentFraction] = useState(0)
  const abortController = useRef<AbortController | null>(null)
  useEffect(() => () => abortController.current?.abort(), [])

  const write = useWrite({
    request: ({ file, month }: UploadInput) =>
      reportsApi.uploadReport(createUploadBody(file, month ? { month } : {})),
    sendOptions() {
      abortController.current = new AbortController()
      setSentFraction(0)
      return {
        signal: abortController.current.signal,
        onUploadProgress: ({ progress = 0 }) => setSentFraction(progress),
      }
    },
    showsErrorInline: true,
    invalidates: [],
    onSuccess: openPreview,
  })

  async function pickAndSubmit(month: string | undefined): Promise<void> {
    try {
      const file = await reportPicker.pickReport()
      if (file) write.submit({ file, month })
    } catch {
      showToast({ tone: 'error', message: t('reports.upload.pickFailed') })
    }
  }

  return { ...write, sentFraction, pickAndSubmit, cancel: () => abortController.current?.abort() }
}
