import type { notificationsTexts as english } from '@/locales/en/notifications'

export const notificationsTexts: typeof english = {
  detailTitle: 'Notifikasi',
  filter: 'Tampilkan',
  unread: 'Belum dibaca',
  markAllRead: 'Tandai dibaca',
  kinds: {
    withdrawal: 'Penarikan',
    report: 'Laporan',
    promotion: 'Promosi',
    platform: 'Kabar dan info',
  },
  empty: {
    all: 'Belum ada notifikasi',
    unread: 'Semua sudah dibaca',
    description:
      'Permintaan penarikan, pengingat laporan, keputusan promosi, dan kabar masuk ke sini.',
  },
  push: {
    invitationTitle: 'Jangan biarkan kreator menunggu',
    invitationDescription:
      'Dapatkan pemberitahuan penarikan dan laporan, juga saat Sanggar ditutup.',
    notNow: 'Nanti saja',
    turnOn: 'Aktifkan',
    openSettings: 'Buka pengaturan ponsel',
    on: 'Notifikasi push aktif',
    off: 'Notifikasi push nonaktif',
    descriptions: {
      granted: 'Atur lewat pengaturan ponsel Anda.',
      requestable: 'Aktifkan agar Anda tahu ada penarikan saat Sanggar ditutup.',
      blocked:
        'Semua tetap masuk ke kotak masuk. Untuk pemberitahuan, izinkan di pengaturan ponsel.',
    },
  },
  errors: {},
}
