import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { BoardEntry, Violation, ViolationCategory } from '@/api/violations'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import type { IconName } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { formatDate, formatMonth } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'

const CATEGORY_ICONS: Record<ViolationCategory, IconName> = {
  content: 'video-off',
  schedule: 'calendar',
  conduct: 'user-x',
  other: 'flag',
}

type Props = { violation: BoardEntry | Violation; action?: ReactNode }

/** A board entry is titled by its masked handle, a known creator's violation by its category. */
export function ViolationRow({ violation, action }: Props) {
  const { t } = useTranslation()
  const { deductionIdr, reversedAt } = violation
  const category = t(`violations.categories.${violation.category}`)
  const date = formatDate(violation.createdAt)
  const isMasked = 'maskedHandle' in violation
  const isCutInEffect = deductionIdr > 0 && !reversedAt
  return (
    <View className="flex-row gap-3 py-3">
      <Avatar
        icon={CATEGORY_ICONS[violation.category]}
        tone={isCutInEffect ? 'accent' : 'neutral'}
      />
      <View className="flex-1">
        <View accessible>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="bodyStrong">{isMasked ? violation.maskedHandle : category}</Text>
            {deductionIdr > 0 && (
              <Text
                variant="bodyStrong"
                color={reversedAt ? 'textSecondary' : 'text'}
                className={reversedAt ? 'line-through' : ''}
              >
                {formatRupiah(-deductionIdr)}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="footnote" color="textSecondary">
              {isMasked ? `${category} · ${date}` : date}
            </Text>
            {reversedAt ? <Badge label={t('violations.reversal.badge')} tone="success" /> : null}
            {isMasked && isCutInEffect && (
              <Text variant="footnote" color="textSecondary">
                {t('violations.board.cutMonth', { month: formatMonth(violation.month, 'short') })}
              </Text>
            )}
          </View>
          <Text className="mt-1">{violation.note}</Text>
        </View>
        {action ? <View className="-mb-3 -mt-1 items-start">{action}</View> : null}
      </View>
    </View>
  )
}
