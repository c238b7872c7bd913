import type { withdrawalsTexts as english } from '@/locales/en/withdrawals'

export const withdrawalsTexts: typeof english = {
  approve: 'Setujui',
  approveFor: 'Setujui {{amountIdr, rupiah}} untuk {{displayName}}',
  reject: 'Tolak',
  rejectFor: 'Tolak {{amountIdr, rupiah}} untuk {{displayName}}',
  bonusOf: 'Bonus · {{month, month}}',
  platformAccount: 'rekening yang terdaftar di platform',
  pendingShortfall: 'Saldo kurang {{shortfallIdr, rupiah}} untuk menyetujui semuanya.',
  status: {
    pending: 'Menunggu',
    approved: 'Disetujui',
    rejected: 'Ditolak',
    paid: 'Dibayar',
    failed: 'Gagal',
  },
  net: {
    available: 'Tersedia {{availableNetIdr, rupiah}}',
    none: 'Kreator tidak punya saldo untuk ditarik',
    exceeded: 'Melebihi {{availableNetIdr, rupiah}} yang tersedia',
    overpaid: 'Lebih bayar {{overpaidIdr, rupiah}}. Dipotong dari bulan berikutnya.',
  },
  empty: {
    pending: {
      title: 'Tidak ada yang menunggu',
      description:
        'Kreator mengajukan penarikan dari aplikasi mereka. Anda akan diberi tahu saat ada permintaan.',
    },
    approved: {
      title: 'Belum ada yang disetujui',
      description:
        'Permintaan yang Anda setujui dan bonus yang Anda bayar muncul di sini, beserta hasil transfernya.',
    },
    rejected: {
      title: 'Tidak ada yang ditolak',
      description: 'Permintaan yang Anda tolak muncul di sini, beserta alasannya.',
    },
  },
  approval: {
    title: 'Setujui penarikan',
    done: '{{amountIdr, rupiah}} untuk {{displayName}} disetujui.',
  },
  rejection: {
    title: 'Tolak penarikan',
    description: '{{displayName}} meminta {{amountIdr, rupiah}} dan akan melihat alasan Anda.',
    reasons: {
      amount: 'Melebihi yang tersedia',
      account: 'Rekening salah',
      duplicate: 'Terkirim dua kali',
    },
    done: 'Permintaan {{displayName}} ditolak.',
  },
  batch: {
    select: 'Pilih',
    selectAll: 'Pilih semua',
    hint: 'Ketuk yang akan disetujui',
    limit: 'Maksimal {{maxCount}} sekali setujui.',
    title_one: 'Setujui 1 penarikan',
    title_other: 'Setujui {{count}} penarikan',
    resultTitle: '{{approvedCount}} dari {{totalCount}} disetujui',
    debited: 'Saldo Anda berkurang {{debitedIdr, rupiah}}.',
  },
  detail: {
    title: 'Penarikan',
    amount: 'Nominal',
    destination: 'Ke {{bankLabel}}',
    availableNet: 'Tersedia saat ini',
    thisRequest: 'Permintaan ini',
    remaining: 'Sisa jika disetujui',
  },
  steps: {
    requested: 'Diajukan',
    awaitingDecision: 'Menunggu keputusan Anda',
    rejected: 'Ditolak',
    approved: 'Disetujui',
    awaitingTransfer: 'Sedang ditransfer platform',
    paid: 'Masuk ke rekening',
    failed: 'Gagal, kembali ke saldo Anda',
  },
  history: {
    showAll: 'Lihat semua',
    all: { title: 'Penarikan', empty: 'Belum ada penarikan.' },
    others: { title: 'Penarikan lainnya', empty: 'Ini penarikan pertama kreator ini.' },
  },
  bonuses: {
    title: 'Bayar bonus',
    toPay: 'Akan dibayar',
    recipients_one: '{{month, month}} · 1 kreator',
    recipients_other: '{{month, month}} · {{count, integer}} kreator',
    earned: 'Bonus yang diraih',
    deductions: 'Potongan',
    settled: 'Sudah dibayar atau diajukan',
    explanation:
      'Bonus dikirim ke rekening yang terdaftar di platform. Yang sudah diterima atau diajukan kreator tidak ikut dibayar.',
    creators: 'Kreator penerima bonus',
    level: 'Level {{level}}',
    partOf: 'dari {{bonusIdr, rupiah}}',
    balanceAfter: 'Saldo setelahnya',
    pay: 'Bayar {{totalIdr, rupiah}}',
    done_one: '{{totalIdr, rupiah}} dikirim ke 1 kreator.',
    done_other: '{{totalIdr, rupiah}} dikirim ke {{count, integer}} kreator.',
    openRecap: 'Buka rekap',
    unpayable: {
      provisional: {
        title: 'Bulan ini masih sementara',
        description: 'Impor laporan lengkap {{month, month}} untuk membayar bonusnya.',
      },
      paid_externally: {
        title: 'Sudah dibayar di luar Sanggar',
        description: '{{month, month}} ditandai sudah dibayar, jadi saldo Anda tidak dipakai.',
      },
      no_bonus: {
        title: 'Tidak ada bonus bulan ini',
        description: 'Tidak ada kreator yang meraih bonus pada {{month, month}}.',
      },
    },
  },
  errors: {
    exceeds_available_net: 'Melebihi {{availableNetIdr, rupiah}} yang tersedia.',
    withdrawal_rejected: 'Penarikan ini sudah ditolak.',
    withdrawal_approved: 'Penarikan ini sudah disetujui.',
    month_not_withdrawable: '{{month, month}} masih sementara atau sudah dibayar di luar Sanggar.',
    no_bonus_to_pay: 'Tidak ada lagi yang perlu dibayar untuk {{month, month}}.',
    bonus_total_changed:
      'Totalnya kini {{totalIdr, rupiah}}, jadi belum ada yang dibayar. Periksa lalu coba lagi.',
  },
}
