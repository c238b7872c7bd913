import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Withdrawal } from '@/api/withdrawals'
import { Card } from '@/components/primitives/Card'
import { Icon, type IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { TONES, type Tone } from '@/components/primitives/tones'
import { formatDateTime } from '@/lib/dates'

const STEP_STYLES = {
  requested: { icon: 'arrow-up-right', tone: 'neutral' },
  awaitingDecision: { icon: 'clock', tone: 'warning' },
  rejected: { icon: 'x', tone: 'accent' },
  approved: { icon: 'check', tone: 'neutral' },
  awaitingTransfer: { icon: 'clock', tone: 'warning' },
  paid: { icon: 'check', tone: 'success' },
  failed: { icon: 'rotate-ccw', tone: 'accent' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

type Step = { name: keyof typeof STEP_STYLES; instant?: string | null; note?: string | null }

function listSteps({
  status,
  bonusMonth,
  reason,
  requestedAt,
  decidedAt,
  completedAt,
}: Withdrawal): Step[] {
  const request: Step[] = bonusMonth ? [] : [{ name: 'requested', instant: requestedAt }]
  if (status === 'pending') return [...request, { name: 'awaitingDecision' }]
  if (status === 'rejected') return [...request, { name: status, instant: decidedAt, note: reason }]
  const transfer: Step =
    status === 'approved'
      ? { name: 'awaitingTransfer' }
      : { name: status, instant: completedAt, note: reason }
  return [...request, { name: 'approved', instant: decidedAt }, transfer]
}

type Props = { withdrawal: Withdrawal }

export function WithdrawalTimeline({ withdrawal }: Props) {
  const { t } = useTranslation()
  const steps = listSteps(withdrawal)
  return (
    <Card>
      {steps.map(({ name, instant, note }, index) => {
        const { icon, tone } = STEP_STYLES[name]
        const isLast = index === steps.length - 1
        return (
          <View key={name} accessible className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`size-6 items-center justify-center rounded-full ${TONES[tone].surfaceClass}`}
              >
                <Icon name={icon} size="small" color={TONES[tone].color} />
              </View>
              {!isLast && <View className="w-px flex-1 bg-border" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="bodyStrong" className="shrink">
                  {t(`withdrawals.steps.${name}`)}
                </Text>
                {instant ? (
                  <Text variant="footnote" color="textSecondary">
                    {formatDateTime(instant)}
                  </Text>
                ) : null}
              </View>
              {note ? <Text color="textSecondary">{note}</Text> : null}
            </View>
          </View>
        )
      })}
    </Card>
  )
}
