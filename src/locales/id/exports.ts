import type { exportsTexts as english } from '@/locales/en/exports'

export const exportsTexts: typeof english = {
  exportRecap: 'Ekspor rekap',
  exportWallet: 'Ekspor riwayat dompet',
  shareStatement: 'Bagikan slip penghasilan',
  statementLanguage: 'Bahasa slip penghasilan',
  sharePdf: 'Bagikan PDF',
  shareText: 'Kirim sebagai teks',
  pdfOffline: 'PDF memerlukan koneksi.',
  fileNames: { statement: 'slip', recap: 'rekap', wallet: 'riwayat-dompet' },
  errors: {
    export_too_large:
      'Satu ekspor memuat paling banyak {{maxRowCount, integer}} baris. Pilih satu bulan, lalu coba lagi.',
    export_unavailable: 'File belum bisa dibuat. Coba semenit lagi.',
  },
}
