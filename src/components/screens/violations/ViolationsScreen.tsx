import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { VIOLATION_CATEGORIES, type ViolationCategory } from '@/api/violations'
import { WriteButton } from '@/components/features/common/WriteButton'
import { ViolationRow } from '@/components/features/violations/ViolationRow'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Text } from '@/components/primitives/Text'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useViolationBoard } from '@/hooks/violations'
import { navigateTo } from '@/navigation/navigate'

export function ViolationsScreen() {
  const { t } = useTranslation()
  const [category, setCategory] = useState<ViolationCategory>()
  const board = useViolationBoard(category)
  const emptyVariant = category ? 'category' : 'all'
  const options = [
    { value: undefined, label: t('common.all') },
    ...VIOLATION_CATEGORIES.map((value) => ({ value, label: t(`violations.categories.${value}`) })),
  ]
  return (
    <ScreenFrame
      title={t('common.menu.Violations')}
      query={board}
      footer={
        <WriteButton
          label={t('violations.form.title')}
          icon="plus"
          variant="accent"
          size="large"
          onPress={() => navigateTo('AddViolation')}
        />
      }
    >
      <PagedList
        query={board}
        getKey={({ key }) => key}
        renderItem={(entry) => <ViolationRow violation={entry} />}
        header={
          <>
            <ChipGroup
              label={t('violations.form.category')}
              options={options}
              value={category}
              onChange={setCategory}
            />
            {Boolean(board.data?.length) && (
              <Text variant="footnote" color="textSecondary">
                {t('violations.board.maskingNote')}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="flag"
            title={t(`violations.board.empty.${emptyVariant}.title`)}
            description={t(`violations.board.empty.${emptyVariant}.description`)}
          />
        }
      />
    </ScreenFrame>
  )
}
