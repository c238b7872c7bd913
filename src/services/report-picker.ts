import { getDocumentAsync } from 'expo-document-picker'
import type { UploadFile } from './upload-file'

/** `pickReport` resolves with `null` if the owner cancels. */
export type ReportPicker = { pickReport: () => Promise<UploadFile | null> }

export const deviceReportPicker: ReportPicker = {
  async pickReport() {
    // Android apps label CSV files with many MIME types, so a filter would hide valid reports.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    if (!assets?.[0]) return null
    const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0]
    return { name, sizeBytes: size, source: { uri, name, type: mimeType } }
  },
}
