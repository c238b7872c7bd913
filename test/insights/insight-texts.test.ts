import i18next from 'i18next'
import type { CreatorInsight } from '@/api/insights'
import { describeInsight } from '@/components/features/insights/insight-texts'
import '@/locales/i18n'

const RISING: CreatorInsight = {
  creatorId: 'raka',
  handle: 'raka',
  displayName: 'Raka',
  status: 'active',
  month: '2026-06',
  isProvisional: false,
  insight: { kind: 'rising', diamonds: 38_200, baselineDiamonds: 18_451, changePct: 107 },
}

test("a full month's rise is stated as a change in its diamonds", () => {
  expect(describeInsight(i18next.t, RISING).description).toBe('Up 107% to 38.200 diamonds')
})

test("a provisional month's rise is stated as a change in the daily average", () => {
  expect(describeInsight(i18next.t, { ...RISING, isProvisional: true })).toEqual({
    description: 'Up 107% per day, 38.200 diamonds so far',
    message: expect.stringContaining('your diamonds per day are up 107%'),
  })
})
