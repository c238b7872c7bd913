import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import type { Recap, RecapSort } from '@/api/recaps'
import { QueryContent } from '@/components/features/common/QueryContent'
import { RecapExportButton } from '@/components/features/exports/RecapExportButton'
import { describeRecapState } from '@/components/features/recaps/describe-recap-state'
import { MonthSwitcher } from '@/components/features/recaps/MonthSwitcher'
import { NoRecap } from '@/components/features/recaps/NoRecap'
import { IconButton } from '@/components/primitives/IconButton'
import { CardSkeleton, RowsSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import { RecapCreatorList } from '@/components/sections/RecapCreatorList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useRefreshControl } from '@/components/sections/useRefreshControl'
import { useOwner } from '@/hooks/account'
import { useRecaps } from '@/hooks/recaps'
import { shiftMonth } from '@/lib/dates'
import { parseMonthParam } from '@/lib/months'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

export function RecapScreen({ route, navigation }: ScreenProps<'Recap'>) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const refreshControl = useRefreshControl()
  const [sort, setSort] = useState<RecapSort>('net')
  const recaps = useRecaps()

  const requestedMonth = parseMonthParam(route.params?.month)
  const month = requestedMonth ?? recaps.data?.displayedMonth ?? shiftMonth(currentMonth, -1)
  const findRecap = (month: string): Recap | undefined =>
    recaps.data?.items.find((item) => item.month === month)
  const recap = findRecap(month)

  function describeMonth(month: string): string | undefined {
    const recap = findRecap(month)
    return recap ? describeRecapState(t, recap) : t('recaps.month.noReport')
  }

  const skeleton = (
    <>
      {!recaps.data && <Skeleton className="h-touch" />}
      <CardSkeleton lineCount={5} />
      <RowsSkeleton rowCount={4} />
    </>
  )

  return (
    <ScreenFrame
      title={t('common.menu.Recap')}
      query={recaps}
      actions={
        <>
          {recap && <RecapExportButton month={month} />}
          <IconButton
            icon="upload"
            label={t('common.importReport')}
            onPress={() => navigateTo('ImportReport')}
          />
        </>
      }
    >
      {recaps.data && (
        <View className="px-4 pb-3">
          <MonthSwitcher
            month={month}
            onChange={(month) => navigation.setParams({ month })}
            includedMonths={recaps.data.items.map((item) => item.month)}
            describeMonth={describeMonth}
          />
        </View>
      )}
      {recap ? (
        <RecapCreatorList key={month} recap={recap} sort={sort} onSortChange={setSort} />
      ) : (
        <ScrollView refreshControl={refreshControl} contentContainerClassName="gap-3 px-4 pb-8">
          <QueryContent query={recaps} skeleton={skeleton}>
            {/* Right after an import, the cached months do not include the new one yet. */}
            {() => (recaps.isFetching ? skeleton : <NoRecap month={month} />)}
          </QueryContent>
        </ScrollView>
      )}
    </ScreenFrame>
  )
}
