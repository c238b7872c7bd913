import i18next from 'i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import { createNumberRule, createTextRule } from '@/lib/validation'

const LIMITS = inputLimits['post /promotions']

/** React Native's `URL` does not validate, so the address is checked by pattern. */
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#.]+(\.[^\s/?#.]+)+([/?#]\S*)?$/i

export const promotionFormSchema = z.object({
  title: createTextRule(LIMITS.title),
  targetUrl: createTextRule(LIMITS.targetUrl).refine(
    (url) => HTTPS_URL_PATTERN.test(url),
    () => ({ message: i18next.t('promotions.form.httpsRequired') }),
  ),
  days: createNumberRule(LIMITS.days),
})

export const DAY_LIMITS = LIMITS.days
