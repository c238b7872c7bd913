import type { assistantTexts as english } from '@/locales/en/assistant'

export const assistantTexts: typeof english = {
  placeholder: 'Tanya soal agensi Anda',
  send: 'Kirim',
  stop: 'Hentikan',
  newChat: 'Obrolan baru',
  source: 'Dari rekap {{month, month}}',
  thinking: 'Membaca data Anda…',
  writing: 'Menulis…',
  stopped: 'Berhenti sebelum selesai.',
  failed: 'Jawaban ini gagal diselesaikan.',
  summarise: 'Rangkum',
  summarised: 'Dirangkum',
  actionPoints: 'Poin tindakan',
  copy: 'Salin',
  copied: 'Poin tindakan disalin.',
  welcome: {
    title: 'Saran dari data Anda sendiri',
    description: 'Asisten memahami rekap, sorotan, dan kampanye Anda.',
    suggestions: 'Mulai dengan',
    disclaimer:
      'Nama dan angka kreator dikirim ke layanan AI platform Anda. Asisten bisa keliru, dan tidak bisa mengubah atau membayar apa pun.',
  },
  suggestions: {
    calls: { label: 'Perlu dihubungi', question: 'Siapa yang perlu saya hubungi minggu ini?' },
    strategy: { label: 'Strategi', question: 'Bagaimana menaikkan pendapatan bulan depan?' },
    campaigns: { label: 'Ide kampanye', question: 'Kampanye apa yang sebaiknya saya jalankan?' },
    recruiting: { label: 'Rekrutmen', question: 'Kreator seperti apa yang perlu saya rekrut?' },
  },
  unavailable: {
    title: 'Asisten belum disiapkan',
    description:
      'Server ini belum terhubung ke model AI. Minta platform Anda menambahkannya. Sorotan tetap bisa dipakai.',
    noInsights: 'Belum ada yang menonjol. Sorotan berasal dari laporan yang Anda impor.',
  },
  threads: {
    title: 'Riwayat obrolan',
    emptyTitle: 'Belum ada obrolan',
    emptyDescription: 'Obrolan dan poin tindakannya tersimpan di sini.',
    delete: 'Hapus obrolan',
    deleteNamed: 'Hapus “{{title}}”',
    deleteTitle: 'Hapus obrolan ini?',
    deleteDescription: '“{{title}}” beserta poin tindakannya akan dihapus permanen.',
  },
  errors: {
    reply_in_progress: 'Tunggu jawaban saat ini selesai, atau hentikan dulu.',
    assistant_busy: 'Asisten sedang menjawab obrolan Anda yang lain. Coba sebentar lagi.',
    thread_full: 'Obrolan ini sudah penuh. Mulai obrolan baru untuk melanjutkan.',
  },
}
