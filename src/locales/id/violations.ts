import type { violationsTexts as english } from '@/locales/en/violations'

export const violationsTexts: typeof english = {
  monthTitle: 'Pelanggaran {{month, month}}',
  attach: 'Tambah potongan',
  categories: { content: 'Konten', schedule: 'Jadwal', conduct: 'Perilaku', other: 'Lainnya' },
  board: {
    cutMonth: 'Bonus {{month}}',
    maskingNote: 'Nama disamarkan di sini. Untuk mengubah potongan, buka bulan kreator di Rekap.',
    empty: {
      all: {
        title: 'Tidak ada pelanggaran',
        description:
          'Jika kreator melanggar aturan, catat di sini. Namanya disamarkan di papan ini.',
      },
      category: {
        title: 'Tidak ada di kategori ini',
        description: 'Pilih kategori lain, atau Semua.',
      },
    },
  },
  form: {
    title: 'Catat pelanggaran',
    creator: 'Kreator',
    chooseCreator: 'Pilih kreator',
    creatorRequired: 'Pilih kreator yang melanggar.',
    month: 'Bulan',
    category: 'Kategori',
    note: 'Apa yang terjadi',
    noteHint: 'Kreator dapat melihat ini.',
    deduction: 'Potongan bonus (opsional)',
    noRecap:
      '{{month, month}} belum punya rekap. Simpan dulu, lalu tambahkan potongan setelah laporan diimpor.',
    noBonus: 'Kreator ini tidak punya sisa bonus untuk dipotong pada {{month, month}}.',
    submit: 'Simpan pelanggaran',
    done: 'Pelanggaran disimpan.',
  },
  cut: {
    title: 'Potong bonus',
    amount: 'Nominal',
    reason: 'Alasan',
    limit: 'Maksimal {{remainingBonusIdr, rupiah}}, sisa bonusnya.',
    overpayment: 'Sebagian sudah dibayarkan ke kreator. Selisihnya dipotong dari bulan berikutnya.',
    noBonus: 'Tidak ada bonus untuk dipotong bulan ini.',
    fullyCut: 'Seluruh bonus sudah dipotong.',
    submit: 'Konfirmasi potongan',
    done: 'Bonus dipotong {{deductionIdr, rupiah}}.',
  },
  reversal: { title: 'Kembalikan bonus', badge: 'Dikembalikan', done: 'Bonus dikembalikan.' },
  errors: {
    deduction_exceeds_bonus:
      'Potongan tidak boleh melebihi bonus. Sisanya {{remainingBonusIdr, rupiah}}.',
    deduction_exists: 'Pelanggaran ini sudah punya potongan.',
    deduction_missing: 'Pelanggaran ini tidak punya potongan untuk dikembalikan.',
    deduction_needs_recap: 'Impor laporan {{month, month}} sebelum memotong bonusnya.',
  },
}
