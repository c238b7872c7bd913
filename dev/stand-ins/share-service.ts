import { showToast } from '@/lib/toast'
import type { ShareService } from '@/services/share-service'

/** Shows shared text in a toast and saves a shared file as a download. */
export const previewShareService: ShareService = {
  async shareText(text) {
    showToast({ tone: 'info', message: `Share sheet: ${text}` })
  },
  async shareFile({ baseName, extension, content }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content]))
    link.download = `${baseName}.${extension}`
    link.click()
  },
}
