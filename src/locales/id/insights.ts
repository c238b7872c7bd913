import type { insightsTexts as english } from '@/locales/en/insights'

export const insightsTexts: typeof english = {
  title: 'Sorotan',
  heading: 'Sorotan · {{month, month}}',
  sendMessage: 'Kirim pesan ke {{name}}',
  emptyTitle: 'Belum ada siapa pun',
  emptyDescription: 'Daftar ini diperbarui setiap kali Anda mengimpor laporan.',
  kinds: {
    near_level: {
      label: 'Hampir naik level',
      title_one: '1 kreator hampir naik level',
      title_other: '{{count, integer}} kreator hampir naik level',
      caption: 'Kurang paling banyak 10%',
      rule: 'Kreator yang kurang paling banyak 10% dari setiap target level berikutnya.',
    },
    on_pace: {
      label: 'Sesuai target',
      title_one: '1 kreator sesuai target',
      title_other: '{{count, integer}} kreator sesuai target',
      caption: 'Menuju level lebih tinggi di akhir bulan',
      rule: 'Kreator yang naik level jika laju hariannya bertahan sampai akhir bulan.',
    },
    declining: {
      label: 'Menurun',
      title_one: '1 kreator turun tajam',
      title_other: '{{count, integer}} kreator turun tajam',
      caption: 'Berlian turun 40% atau lebih',
      rule: 'Berlian turun 40% atau lebih dari bulan sebelumnya. Bulan berjalan dibandingkan per hari.',
    },
    stopped: {
      label: 'Berhenti live',
      title_one: '1 kreator berhenti live',
      title_other: '{{count, integer}} kreator berhenti live',
      caption: 'Tidak live sejak bulan sebelumnya',
      rule: 'Kreator yang live pada bulan sebelumnya dan belum live lagi sejak itu.',
    },
    rising: {
      label: 'Naik daun',
      title_one: '1 kreator naik daun',
      title_other: '{{count, integer}} kreator naik daun',
      caption: 'Berlian naik 25% atau lebih',
      rule: 'Kenaikan terbesar, minimal 25% dari bulan sebelumnya. Bulan berjalan dibandingkan per hari.',
    },
    top_earner: {
      label: 'Lima teratas',
      title_one: 'Lima teratas: {{sharePct}}% pendapatan',
      title_other: 'Lima teratas: {{sharePct}}% pendapatan',
      caption: 'Jaga hubungan dengan mereka',
      rule: 'Lima kreator yang menyumbang komisi terbesar.',
    },
  },
  units: {
    diamonds_one: '1 berlian',
    diamonds_other: '{{count, integer}} berlian',
    hours_one: '1 jam',
    hours_other: '{{count, integer}} jam',
    minutes_one: '1 menit',
    minutes_other: '{{count}} menit',
    validDays_one: '1 hari valid',
    validDays_other: '{{count}} hari valid',
    list: '{{first}} dan {{last}}',
  },
  descriptions: {
    near_level: 'Perlu {{shortfall}} untuk level {{level}}',
    missed_level: 'Kurang {{shortfall}} dari level {{level}}',
    on_pace: 'Menuju level {{level}}, tinggal {{shortfall}}',
    declining: 'Turun {{changePct, integer}}% menjadi {{diamonds, integer}} berlian',
    rising: 'Naik {{changePct, integer}}% menjadi {{diamonds, integer}} berlian',
    declining_per_day:
      'Turun {{changePct, integer}}% per hari, {{diamonds, integer}} berlian sejauh ini',
    rising_per_day:
      'Naik {{changePct, integer}}% per hari, {{diamonds, integer}} berlian sejauh ini',
    stopped: 'Meraih {{previousDiamonds, integer}} berlian pada {{previousMonth}}',
    top_earner: '{{sharePct}}% pendapatan · {{diamonds, integer}} berlian',
  },
  messages: {
    near_level:
      'Hai {{name}}, sedikit lagi! Tinggal {{shortfall}} di {{month, month}} dan kamu naik ke level {{level}} dengan bonus {{bonusIdr, rupiah}}. Ada yang bisa dibantu?',
    missed_level:
      'Hai {{name}}, di {{month, month}} kamu cuma kurang {{shortfall}} dari level {{level}} dengan bonus {{bonusIdr, rupiah}}. Yuk, kita kejar bulan ini!',
    on_pace:
      'Hai {{name}}, performamu di {{month, month}} bagus! Pertahankan, dan kamu akan mencapai level {{level}} dengan bonus {{bonusIdr, rupiah}}. Tinggal {{shortfall}} lagi.',
    declining:
      'Hai {{name}}, sepertinya {{month, month}} lebih sepi buat kamu. Semua baik-baik saja? Yuk, ngobrol soal apa yang bisa kami bantu.',
    rising:
      'Hai {{name}}, berlianmu naik {{changePct, integer}}% di {{month, month}}. Keren! Cerita dong apa yang berhasil, supaya bisa kita kembangkan.',
    declining_per_day:
      'Hai {{name}}, sejauh ini {{month, month}} sepertinya lebih sepi buat kamu. Semua baik-baik saja? Yuk, ngobrol soal apa yang bisa kami bantu.',
    rising_per_day:
      'Hai {{name}}, sejauh ini berlian harianmu naik {{changePct, integer}}% di {{month, month}}. Keren! Cerita dong apa yang berhasil, supaya bisa kita kembangkan.',
    stopped:
      'Hai {{name}}, kami kangen live kamu di {{month, month}}. Semua baik-baik saja? Kalau ada kendala, kabari ya, kita cari solusinya bersama.',
    top_earner:
      'Hai {{name}}, dengan {{diamonds, integer}} berlian kamu masuk lima teratas kami di {{month, month}}. Terima kasih! Ada yang kamu butuhkan dari kami?',
  },
  errors: {},
}
