import type { homeTexts as english } from '@/locales/en/home'

export const homeTexts: typeof english = {
  notifications: 'Notifikasi',
  unreadNotifications: 'Notifikasi, {{count}} belum dibaca',
  income: 'Komisi',
  diamonds: 'Berlian',
  liveHours: 'Jam live',
  creators: 'Kreator',
  versus: 'vs {{month}}',
  joined: '{{count, integer}} bergabung di {{month}}',
  reminder: 'Impor laporan bulan lalu.',
  import: 'Impor',
  chart: {
    royaltyIdr: 'Royalti',
    diamonds: 'Berlian',
    liveMinutes: 'Jam',
    noReport: 'Belum ada laporan',
    summary: 'Grafik {{metric}} selama 12 bulan. Tertinggi {{value}}, pada {{month, month}}.',
  },
  firstRun: {
    title: 'Lihat perkembangan agensi Anda',
    description: 'Pilih file CSV atau XLSX bulanan. Royalti dan bonus dihitung otomatis.',
    action: 'Impor laporan pertama Anda',
  },
  pendingTasks: {
    title: 'Perlu perhatian',
    withdrawals_one: '1 penarikan menunggu',
    withdrawals_other: '{{count, integer}} penarikan menunggu',
    oldest: 'Paling lama {{time}}',
    submissions_one: '1 kiriman perlu ditinjau',
    submissions_other: '{{count, integer}} kiriman perlu ditinjau',
    submissionsDescription: 'Dari kampanye Anda',
    levels: 'Atur level bonus Anda',
    levelsDescription: 'Tanpa level, rekap tidak memuat bonus',
  },
}
