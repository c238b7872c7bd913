import type { recruitingTexts as english } from '@/locales/en/recruiting'

export const recruitingTexts: typeof english = {
  tabs: { discover: 'Jelajahi', invited: 'Diundang', applicants: 'Pendaftar' },
  categories: {
    music: 'Musik',
    dance: 'Tari',
    gaming: 'Game',
    talk: 'Obrolan',
    beauty: 'Kecantikan',
    comedy: 'Komedi',
    cooking: 'Memasak',
    education: 'Edukasi',
    other: 'Lainnya',
  },
  bands: {
    under_1k: '< 1 rb',
    '1k_10k': '1–10 rb',
    '10k_100k': '10–100 rb',
    '100k_1m': '100 rb–1 jt',
    over_1m: '> 1 jt',
  },
  talent: {
    search: 'Cari kota atau huruf yang tampak',
    category: 'Kategori',
    followers: 'Pengikut',
    invite: 'Undang',
    inviteSent: 'Tautan referal Anda sedang dikirim ke {{maskedHandle}}.',
    noProspects: {
      title: 'Belum ada kreator untuk direkrut',
      description: 'Platform menampilkan kreator tanpa agensi di sini. Periksa lagi nanti.',
    },
    noMatches: {
      title: 'Tidak ada kreator yang cocok',
      description: 'Coba kota lain atau kurangi filter. Huruf yang disamarkan tidak bisa dicari.',
    },
    noInvites: {
      title: 'Belum ada undangan',
      description:
        'Ketuk Undang di Jelajahi, lalu platform mengirim tautan referal Anda ke kreator itu.',
    },
  },
  applicants: {
    referred: 'Referal',
    call: 'Telepon',
    deleteOf: 'Hapus pendaftaran {{name}}',
    deleteTitle: 'Hapus pendaftaran ini?',
    deleteDescription: 'Kontak {{name}} dihapus permanen. Ia tidak diberi tahu.',
    delete: 'Hapus',
    deleted: 'Pendaftaran dihapus.',
    emptyTitle: 'Belum ada pendaftar',
    emptyDescription: 'Kreator yang mendaftar lewat situs Anda muncul di sini beserta nomornya.',
  },
  share: {
    referralCode: 'Kode referal',
    qrLabel: 'Kode QR tautan referal',
    scanHint: 'Kreator memindai ini untuk mendaftar ke agensi Anda.',
    referralLink: 'Tautan referal',
    website: 'Situs agensi',
    openWebsite: 'Buka situs',
    copy: 'Salin: {{name}}',
    share: 'Bagikan: {{name}}',
    copied: 'Tautan disalin.',
    shareReferral: 'Bagikan tautan referal',
    invitation: 'Yuk, live bersama {{name}}. Daftar di sini: {{url}}',
    applications_one: '1 pendaftar',
    applications_other: '{{count, integer}} pendaftar',
    referred: '{{referredCount, integer}} lewat tautan referal Anda',
  },
  website: {
    title: 'Pengaturan situs',
    summary: 'Perkenalan, level bonus, dan event',
    introduction: 'Perkenalan',
    introductionHint:
      'Ceritakan mengapa kreator perlu bergabung. Jika kosong, teks standar yang tampil.',
    showsBonusLevels: {
      title: 'Tampilkan level bonus',
      description: 'Target dan bonus tiap level',
    },
    showsEvents: {
      title: 'Tampilkan event berjalan',
      description: 'Nama dan hadiah, tanpa papan peringkat',
    },
    privacyNote: 'Pendapatan Anda dan data kreator tidak pernah ditampilkan.',
    save: 'Simpan',
    saved: 'Situs diperbarui.',
  },
}
