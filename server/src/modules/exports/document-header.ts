import type { Context } from '../../context.js'
import type { Language } from '../../http/language.js'
import { formatMonthName } from '../../lib/format.js'
import type { Month } from '../../lib/months.js'
import { getAgency } from '../agencies/service.js'
import type { Recap } from '../recaps/tables.js'
import { EXPORT_TEXTS } from './texts.js'

/** What every exported document states about itself. */
export type DocumentHeader = {
  language: Language
  agencyName: string
  periodText: string
  issuedText: string
  /** Why the month cannot be withdrawn, if it cannot. */
  notice: string | null
}

type Subject = { month?: Month } & Partial<Pick<Recap, 'isProvisional' | 'isPaidExternally'>>

export async function createDocumentHeader(
  context: Context,
  agencyId: string,
  language: Language,
  { month, isProvisional, isPaidExternally }: Subject,
): Promise<DocumentHeader> {
  const texts = EXPORT_TEXTS[language]
  const { name, timeZone } = await getAgency(context, agencyId)
  const issuedAt = context.clock.now().toLocaleString(language === 'en' ? 'en-GB' : 'id-ID', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  })
  const monthName = month ? formatMonthName(month, language) : texts.allTime
  const paidNotice = isPaidExternally ? texts.paidExternallyNotice : null
  return {
    language,
    agencyName: name,
    periodText: isProvisional ? `${monthName} · ${texts.provisional}` : monthName,
    issuedText: `${texts.issued(issuedAt)} (${timeZone})`,
    notice: isProvisional ? texts.provisionalNotice : paidNotice,
  }
}
