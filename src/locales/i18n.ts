// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { formatMonth } from '@/lib/dates'
import { formatInteger, formatRupiah } from '@/lib/format'
import { english } from './en'
import { indonesian } from './id'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: english }, id: { translation: indonesian } },
  // React Native renders strings as text, so HTML escaping would show up literally.
  interpolation: { escapeValue: false },
})

// Used in texts as {{amountIdr, rupiah}}, {{count, integer}} and {{month, month}}.
i18next.services.formatter?.add('rupiah', (value: number) => formatRupiah(value))
i18next.services.formatter?.add('integer', (value: number) => formatInteger(value))
i18next.services.formatter?.add('month', (value: string) => formatMonth(value))

export async function changeLanguage(preference: 'system' | 'en' | 'id'): Promise<void> {
  // Android before version 15 reports Indonesian by its former code, "in".
  const isDeviceIndonesian = ['id', 'in'].includes(getLocales()[0]?.languageCode ?? '')
  const deviceLanguage = isDeviceIndonesian ? 'id' : 'en'
  await i18next.changeLanguage(preference === 'system' ? deviceLanguage : preference)
}
