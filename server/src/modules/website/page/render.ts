import type { Context } from '../../../context.js'
import type { Language } from '../../../http/language.js'
import { definePage } from '../../../http/pages/layout.js'
import type { FileResponse } from '../../../http/route.js'
import { formatNumber } from '../../../lib/format.js'
import { formatRupiah } from '../../../lib/money.js'
import { truncateText } from '../../../lib/text.js'
import type { Agency } from '../../agencies/tables.js'
import { getBonusLevels } from '../../bonus-levels/service.js'
import { listRunningEvents } from '../../events/running-events.js'
import type { AgencyEvent } from '../../events/tables.js'
import type { BonusLevel } from '../../recaps/calculation.js'
import { getWebsitePath } from '../links.js'
import { APPLICATION_MAX_LENGTHS, type ApplicationField } from '../schemas.js'
import { getWebsiteSettings } from '../settings.js'
import { AGENCY_STYLES } from './styles.js'
import { AGENCY_TEMPLATE } from './template.js'
import { PAGE_TEXTS, type PageTexts } from './texts.js'

export type Visit = {
  agency: Agency
  language: Language
  /** The query parameters that the page's links keep. `ref` is set only if it is the agency's. */
  parameters: { ref?: string; lang?: Language }
}

type FormState = {
  isSent?: boolean
  values?: Record<ApplicationField, string>
  invalidFields?: string[]
  retryAfterMinutes?: number
}

const FORM_FIELDS: { name: ApplicationField; attributes: string }[] = [
  { name: 'name', attributes: 'required autocomplete="name"' },
  { name: 'handle', attributes: 'required autocapitalize="none" spellcheck="false"' },
  { name: 'phone', attributes: 'required type="tel" autocomplete="tel"' },
  { name: 'message', attributes: 'rows="3"' },
]

/** A longer name gets a smaller heading. */
const MAX_SHORT_NAME_LENGTH = 32
const MAX_DESCRIPTION_LENGTH = 200

const renderPage = definePage(AGENCY_TEMPLATE, AGENCY_STYLES)

function describeLevel(level: BonusLevel, texts: PageTexts['levels']): object {
  const targets = [
    { minimum: level.minDiamonds, unit: texts.diamonds },
    { minimum: level.minHours, unit: texts.hours },
    { minimum: level.minValidDays, unit: texts.validDays },
  ]
    .filter(({ minimum }) => minimum > 0)
    .map(({ minimum, unit }) => `${formatNumber(minimum)} ${minimum === 1 ? unit.one : unit.other}`)
  return { level: level.level, bonus: formatRupiah(level.bonusIdr), targets: targets.join(' · ') }
}

function describeEvent({ name, metric, prizes, endAt }: AgencyEvent, visit: Visit): object {
  const endDate = endAt.toLocaleDateString(visit.language === 'id' ? 'id-ID' : 'en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: visit.agency.timeZone,
  })
  return { name, metric, prizes, endDate }
}

export async function renderAgencyPage(
  context: Context,
  visit: Visit,
  form: FormState,
): Promise<FileResponse> {
  const { agency, language, parameters } = visit
  const texts = PAGE_TEXTS[language]
  const settings = await getWebsiteSettings(context, agency.id)
  const levels = settings.showsBonusLevels ? await getBonusLevels(context, agency.id) : []
  const events = settings.showsEvents ? await listRunningEvents(context, agency.id) : []
  const introduction = settings.introduction || texts.getIntroduction(agency.name)
  const options = {
    language,
    title: `${agency.name} · ${texts.kind}`,
    description: truncateText(introduction.replace(/\s+/g, ' '), MAX_DESCRIPTION_LENGTH),
    path: getWebsitePath(agency, { ref: parameters.ref }),
  }
  return renderPage(context, options, {
    texts,
    name: agency.name,
    isLongName: agency.name.length > MAX_SHORT_NAME_LENGTH,
    introduction: introduction.replace(/\n\s*\n/g, '\n\n'),
    levels: levels.map((level) => describeLevel(level, texts.levels)),
    events: events.map((event) => describeEvent(event, visit)),
    referralCode: parameters.ref,
    formPath: getWebsitePath(agency, parameters),
    otherLanguagePath: getWebsitePath(agency, { ...parameters, lang: texts.otherLanguage.code }),
    form,
    fields: FORM_FIELDS.map((field) => ({
      ...field,
      value: form.values?.[field.name] ?? '',
      maxLength: APPLICATION_MAX_LENGTHS[field.name],
      isInvalid: form.invalidFields?.includes(field.name),
    })),
  })
}
