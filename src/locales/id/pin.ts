import type { pinTexts as english } from '@/locales/en/pin'

export const pinTexts: typeof english = {
  enter: 'Masukkan PIN',
  set: 'Buat PIN',
  change: 'Ganti PIN',
  changed: 'PIN sudah diganti.',
  deleteDigit: 'Hapus angka terakhir',
  progress: '{{digitCount}} dari 6 angka dimasukkan',
  mismatch: 'Kedua PIN tidak sama. Ulangi dari awal.',
  locked: 'PIN terkunci. Coba lagi dalam {{countdown}}.',
  choose: {
    title: 'Pilih PIN 6 angka',
    description: 'PIN diminta setiap kali Anda memindahkan uang.',
  },
  repeat: {
    title: 'Masukkan sekali lagi',
    description: 'Hanya platform yang dapat mengatur ulang PIN yang terlupa.',
  },
  current: {
    title: 'Masukkan PIN saat ini',
    description: 'Lupa? Minta platform mengatur ulang PIN Anda.',
  },
  outcome: {
    unknownTitle: 'Hasilnya belum diketahui',
    unknownDescription:
      'Server belum mengonfirmasi. Kami sedang memeriksa apakah ini berhasil. Tidak akan terjadi dua kali.',
    checkLater: 'Kabari saya nanti',
    checking: 'Memeriksa apakah “{{title}}” berhasil',
    succeeded: '“{{title}}” berhasil.',
    notApplied: '“{{title}}” tidak diproses.',
  },
  errors: {
    wrong_pin_one: 'PIN salah. Sisa 1 percobaan.',
    wrong_pin_other: 'PIN salah. Sisa {{attemptsLeft}} percobaan.',
    pin_locked: 'PIN sedang terkunci.',
    pin_required: 'Tidak ada yang berubah. Masukkan PIN lagi.',
    idempotency_key_reused: 'Tidak ada yang berubah. Ulangi dari awal.',
    pin_not_set: 'Buat PIN terlebih dahulu.',
    pin_already_set: 'Akun ini sudah memiliki PIN.',
  },
}
