import type { creatorsTexts as english } from '@/locales/en/creators'

export const creatorsTexts: typeof english = {
  title: 'Kreator',
  search: 'Cari kreator',
  status: { active: 'Aktif', inactive: 'Nonaktif', left: 'Keluar' },
  diamondsOfMonth: 'Berlian · {{month}}',
  noReportYet: 'Belum ada laporan',
  notInReport: 'Tidak tercatat',
  showMore: 'Tampilkan lagi',
  empty: {
    title: 'Belum ada kreator',
    description:
      'Impor laporan untuk menambahkan semua kreator di dalamnya, atau undang talenta baru.',
  },
  noMatch: {
    title: 'Kreator tidak ditemukan',
    search: 'Tidak ada nama atau akun yang cocok dengan “{{search}}”. Periksa ejaannya.',
    status: 'Tidak ada kreator dengan status ini. Pilih Semua untuk melihat semuanya.',
  },
  profile: {
    joined: 'Bergabung {{date}}',
    availableNet: 'Dapat ditarik',
    payoutAccount: 'Rekening {{bankLabel}}',
    overpaid:
      'Lebih bayar {{amountIdr, rupiah}}. Penarikan ditahan sampai tertutup oleh bulan berikutnya.',
    aliases: 'Juga tercatat sebagai {{handles}}',
    manage: 'Kelola',
    addViolation: 'Catat pelanggaran',
    addViolationDescription: 'Dengan atau tanpa potongan bonus',
  },
  history: {
    title: 'Riwayat bulanan',
    showEarlier: 'Tampilkan bulan sebelumnya',
    performance: '{{diamonds, integer}} berlian · {{hours}} jam',
    emptyTitle: 'Belum ada di laporan',
    emptyDescription:
      'Penghasilan muncul di sini setelah Anda mengimpor laporan yang memuat kreator ini.',
  },
  ugc: {
    offShort: 'UGC mati',
    title: 'Kampanye UGC',
    on: 'Boleh mengirim konten',
    off: 'Tidak bisa mengirim konten baru',
  },
  deactivate: {
    action: 'Tandai nonaktif',
    hint: 'Untuk kreator yang berhenti live',
    description:
      'Penghasilan {{displayName}} tetap utuh dan bisa ditarik. Anda dapat mengaktifkannya lagi kapan saja.',
    changeUgc: 'Matikan juga kampanye UGC',
    done: '{{displayName}} kini nonaktif.',
  },
  activate: {
    action: 'Tandai aktif',
    hint: 'Untuk kreator yang kembali live',
    description: '{{displayName}} kembali dihitung sebagai kreator aktif.',
    changeUgc: 'Nyalakan juga kampanye UGC',
    done: '{{displayName}} aktif kembali.',
  },
  inactiveUgc: {
    disable: {
      notice_one: '{{count, integer}} kreator nonaktif masih bisa ikut kampanye UGC.',
      notice_other: '{{count, integer}} kreator nonaktif masih bisa ikut kampanye UGC.',
      action: 'Matikan',
      title: 'Matikan UGC untuk semua kreator nonaktif?',
      description:
        'Mereka tidak bisa mengirim konten baru. Kiriman yang sudah masuk tetap bisa Anda tinjau.',
      submit: 'Matikan untuk semua',
      done_one: 'UGC dimatikan untuk {{count, integer}} kreator.',
      done_other: 'UGC dimatikan untuk {{count, integer}} kreator.',
    },
    enable: {
      notice_one: 'UGC mati untuk kreator nonaktif Anda.',
      notice_other: 'UGC mati untuk seluruh {{count, integer}} kreator nonaktif.',
      action: 'Nyalakan',
      title: 'Nyalakan UGC untuk semua kreator nonaktif?',
      description: 'Mereka bisa kembali mengirim konten ke kampanye Anda.',
      submit: 'Nyalakan untuk semua',
      done_one: 'UGC dinyalakan untuk {{count, integer}} kreator.',
      done_other: 'UGC dinyalakan untuk {{count, integer}} kreator.',
    },
  },
  errors: {
    creator_status_locked:
      'Kreator ini sudah keluar dari agensi. Hanya platform yang bisa mengubahnya.',
  },
}
