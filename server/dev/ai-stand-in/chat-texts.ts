export const ENGLISH_TEXTS = {
  label: 'Stand-in answer: written by fixed rules, not by a model.',
  units: ['diamonds', 'minutes', 'valid days'],
  calls: 'These calls matter most this week.',
  noRecap: [
    'There is no report to go on yet.',
    'Import your latest monthly report.',
    'Set your bonus levels, so that creators have a target.',
  ],
  campaigns: [
    'Start small, and repeat what fills its quota.',
    'Run a clipper campaign for your best live moments, with a quota of 20.',
    'Add a story campaign in the three days before your next event.',
  ],
  recruiting: [
    'Recruit for steady hours first.',
    'Invite five creators a week from the Talent Pool.',
    'Ask your top creators to pass on your referral link.',
  ],
  runEvent: 'Start an hours event before the 20th.',
  describeIncome: (amount: string, count: number) => `You earned ${amount} from ${count} creators.`,
  describeShortfall: (name: string, gaps: string, level: number) =>
    `Cheer on ${name}, who needs ${gaps} for level ${level}.`,
  describeDecline: (name: string, pct: number) => `Call ${name}, whose diamonds are down ${pct}%.`,
  describeStop: (name: string) => `Check on ${name}, who has stopped streaming.`,
  describeRise: (name: string, pct: number) => `Ask ${name} what works: diamonds are up ${pct}%.`,
  describeTopEarner: (name: string, pct: string) => `Thank ${name}, who brings ${pct}% of income.`,
  describeConcentration: (pct: string) =>
    `Build a second tier: your top five bring ${pct}% of income.`,
  describeCampaign: (title: string, count: number, quota: number) =>
    `Remind creators of “${title}”: ${count} of ${quota} are approved.`,
}

export type AnswerTexts = typeof ENGLISH_TEXTS

export const INDONESIAN_TEXTS: AnswerTexts = {
  label: 'Jawaban stand-in: disusun dengan aturan tetap, bukan oleh model.',
  units: ['berlian', 'menit', 'hari valid'],
  calls: 'Ini yang paling perlu dihubungi minggu ini.',
  noRecap: [
    'Belum ada laporan yang bisa dipakai.',
    'Impor laporan bulanan terbaru Anda.',
    'Atur level bonus agar kreator punya target.',
  ],
  campaigns: [
    'Mulai dari yang kecil, lalu ulangi yang kuotanya terisi.',
    'Jalankan kampanye klip untuk momen live terbaik, dengan kuota 20.',
    'Tambahkan kampanye story tiga hari sebelum event berikutnya.',
  ],
  recruiting: [
    'Utamakan kreator yang rutin live.',
    'Undang lima kreator per minggu dari daftar talenta.',
    'Minta kreator teratas membagikan tautan referal Anda.',
  ],
  runEvent: 'Mulai event jam live sebelum tanggal 20.',
  describeIncome: (amount, count) => `Anda memperoleh ${amount} dari ${count} kreator.`,
  describeShortfall: (name, gaps, level) =>
    `Semangati ${name}, yang perlu ${gaps} untuk level ${level}.`,
  describeDecline: (name, pct) => `Hubungi ${name}, yang berliannya turun ${pct}%.`,
  describeStop: (name) => `Tanyakan kabar ${name}, yang berhenti live.`,
  describeRise: (name, pct) => `Tanyakan kiat ${name}: berliannya naik ${pct}%.`,
  describeTopEarner: (name, pct) => `Apresiasi ${name}, penyumbang ${pct}% pendapatan.`,
  describeConcentration: (pct) => `Bangun lapis kedua: lima teratas menyumbang ${pct}% pendapatan.`,
  describeCampaign: (title, count, quota) =>
    `Ingatkan kreator tentang “${title}”: ${count} dari ${quota} disetujui.`,
}
