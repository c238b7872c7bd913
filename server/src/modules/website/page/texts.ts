const english = {
  otherLanguage: { code: 'id', label: 'Bahasa Indonesia' },
  kind: 'Live-streaming agency',
  getIntroduction: (name: string) =>
    `${name} manages live-streaming creators. Join us, go live regularly and grow with a team behind you.`,
  join: 'Apply to join',
  levels: {
    title: 'Monthly bonuses',
    description: 'Reach every target of a level in one month. Your highest level pays.',
    level: 'Level',
    diamonds: { one: 'diamond', other: 'diamonds' },
    hours: { one: 'hour', other: 'hours' },
    validDays: { one: 'valid day', other: 'valid days' },
  },
  events: {
    title: 'Running now',
    metrics: { diamonds: 'Most diamonds', hours: 'Most live hours' },
    until: 'until',
  },
  steps: {
    title: 'How to join',
    items: [
      { title: 'Apply', description: 'The form takes about a minute.' },
      { title: 'Meet the agency', description: 'We contact you on the number that you give.' },
      { title: 'Go live', description: 'Follow your results in the creator app.' },
    ],
  },
  form: {
    referralCode: 'Referral code',
    labels: {
      name: 'Your name',
      handle: 'Streaming username',
      phone: 'WhatsApp number',
      message: 'About you (optional)',
    },
    errors: {
      name: 'Enter your name.',
      handle: 'Enter your username, without spaces.',
      phone: 'Enter a number such as 0812 3456 7890.',
      message: 'Shorten this text.',
    },
    getLimitMessage: (minutes: number) => `Too many applications. Try again in ${minutes} min.`,
    submit: 'Send application',
    getPrivacyNote: (name: string) => `Your details go to ${name} and are not published.`,
    sentTitle: 'Application sent',
    getSentMessage: (name: string) => `${name} has your details and can now contact you.`,
  },
}

export type PageTexts = typeof english

const indonesian: PageTexts = {
  otherLanguage: { code: 'en', label: 'English' },
  kind: 'Agensi live streaming',
  getIntroduction: (name) =>
    `${name} menaungi kreator live streaming. Bergabunglah, rutin live, dan berkembang bersama tim kami.`,
  join: 'Daftar sekarang',
  levels: {
    title: 'Bonus bulanan',
    description: 'Capai semua target suatu level dalam sebulan. Level tertinggimu yang dibayar.',
    level: 'Level',
    diamonds: { one: 'berlian', other: 'berlian' },
    hours: { one: 'jam', other: 'jam' },
    validDays: { one: 'hari valid', other: 'hari valid' },
  },
  events: {
    title: 'Sedang berlangsung',
    metrics: { diamonds: 'Berlian terbanyak', hours: 'Jam live terbanyak' },
    until: 'sampai',
  },
  steps: {
    title: 'Cara bergabung',
    items: [
      { title: 'Daftar', description: 'Isi formulirnya, sekitar satu menit saja.' },
      { title: 'Kenalan dengan agensi', description: 'Kami menghubungi nomor yang kamu berikan.' },
      { title: 'Mulai live', description: 'Pantau hasilmu di aplikasi kreator.' },
    ],
  },
  form: {
    referralCode: 'Kode referal',
    labels: {
      name: 'Nama kamu',
      handle: 'Username akun live',
      phone: 'Nomor WhatsApp',
      message: 'Tentang kamu (opsional)',
    },
    errors: {
      name: 'Isi nama kamu.',
      handle: 'Isi username kamu, tanpa spasi.',
      phone: 'Isi nomor seperti 0812 3456 7890.',
      message: 'Persingkat teks ini.',
    },
    getLimitMessage: (minutes) => `Terlalu banyak pendaftaran. Coba lagi dalam ${minutes} menit.`,
    submit: 'Kirim pendaftaran',
    getPrivacyNote: (name) => `Datamu dikirim ke ${name} dan tidak dipublikasikan.`,
    sentTitle: 'Pendaftaran terkirim',
    getSentMessage: (name) => `${name} sudah menerima datamu dan bisa menghubungimu.`,
  },
}

export const PAGE_TEXTS = { en: english, id: indonesian }
