import { getDocumentAsync } from 'expo-document-picker'
import type { ReportPicker } from '@/services/report-picker'

export const previewReportPicker: ReportPicker = {
  async pickReport() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    return file ? { name: file.name, sizeBytes: file.size, source: file } : null
  },
}
