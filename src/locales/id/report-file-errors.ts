import type { reportFileErrors as english } from '@/locales/en/report-file-errors'

export const reportFileErrors: typeof english = {
  report_empty: 'File ini tidak berisi baris kreator. Pastikan bulan yang diekspor sudah benar.',
  report_unsupported_format:
    'Ini bukan file CSV atau XLSX. Simpan dalam salah satu format itu, lalu coba lagi.',
  report_corrupt: 'File ini rusak atau tidak lengkap. Unduh atau ekspor ulang.',
  report_password_protected:
    'File ini dikunci kata sandi. Simpan salinan tanpa kata sandi, lalu coba lagi.',
  report_unbalanced_quote:
    'Ada tanda kutip (") tanpa pasangan di baris {{rowNumber}}. Hapus, lalu coba lagi.',
  report_several_sheets:
    'Lebih dari satu sheet berisi laporan ({{sheetNames}}). Simpan sheet yang diperlukan sebagai file tersendiri.',
  report_several_months:
    'Laporan ini mencakup {{firstMonth, month}} sampai {{lastMonth, month}}. Ekspor satu bulan saja.',
  report_rolling_period:
    'Ekspor "Manage creators" ini mencakup 30 hari terakhir, bukan satu bulan. Di Backstage, ekspor "Creator data" untuk bulan tersebut.',
  report_too_many_rows: 'File ini melebihi batas {{maxRowCount, integer}} baris.',
  report_too_many_columns:
    'File ini melebihi batas {{maxColumnCount, integer}} kolom. Hapus kolom yang tidak diperlukan.',
  report_too_many_cells:
    'File ini berisi lebih dari {{maxCellCount, integer}} sel. Hapus sheet lain, atau simpan laporan sebagai CSV.',
  report_range_too_large:
    'Ada sheet dengan rentang {{range}}, melebihi batas {{maxRowCount, integer}} baris dan {{maxColumnCount, integer}} kolom. Salin laporannya ke file baru.',
  report_unpacked_too_large:
    'Isi file ini lebih dari {{maxMegabytes}} MB. Hapus sheet lain, atau simpan laporan sebagai CSV.',
  report_parse_timeout:
    'Membaca file ini butuh lebih dari {{maxSeconds}} detik. Hapus sheet lain, atau simpan laporan sebagai CSV.',
  report_out_of_memory:
    'Membaca file ini butuh memori lebih dari {{maxMegabytes}} MB. Hapus sheet lain, atau simpan laporan sebagai CSV.',
  report_parser_busy: 'Server sedang sibuk membaca laporan lain. Coba semenit lagi.',
}
