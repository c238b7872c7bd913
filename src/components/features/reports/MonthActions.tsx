import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { WriteSwitchRow } from '@/components/features/common/WriteSwitchRow'
import { Button } from '@/components/primitives/Button'
import { RowGroup } from '@/components/primitives/RowGroup'
import { usePreviewRecalculation, useSetPaidMark } from '@/hooks/reports'
import { navigateTo } from '@/navigation/navigate'

type Props = { month: string; isProvisional: boolean; isPaidExternally: boolean }

export function MonthActions({ month, isProvisional, isPaidExternally }: Props) {
  const { t } = useTranslation()
  const setPaidMark = useSetPaidMark(month)
  const recalculation = usePreviewRecalculation()
  return (
    <RowGroup>
      {(!isProvisional || isPaidExternally) && (
        <WriteSwitchRow
          title={t('reports.paidMark.title')}
          isOn={isPaidExternally}
          onChange={setPaidMark.submit}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <WriteButton
          label={t('reports.recalculate')}
          icon="refresh-cw"
          variant="link"
          isLoading={recalculation.isPending}
          onPress={() => recalculation.submit(month)}
        />
        <Button
          label={t('reports.history.title')}
          icon="clock"
          variant="link"
          onPress={() => navigateTo('ImportHistory')}
        />
      </View>
    </RowGroup>
  )
}
