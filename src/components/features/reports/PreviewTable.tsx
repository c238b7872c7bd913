import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ReportRow } from '@/api/reports'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { formatHours, formatInteger } from '@/lib/format'
import { describeRow, getRowTitle, isRowResolvable } from './describe-row'

const COLUMNS = [
  { field: 'diamonds', key: 'diamonds', format: formatInteger, classes: 'min-w-[64px] max-w-32' },
  { field: 'duration', key: 'liveMinutes', format: formatHours, classes: 'min-w-[46px] max-w-20' },
  { field: 'validDays', key: 'validDays', format: formatInteger, classes: 'min-w-[36px] max-w-16' },
] as const

export function PreviewTableHead() {
  const { t } = useTranslation()
  return (
    <View
      aria-hidden
      className="flex-row gap-2 rounded-t border border-border bg-surface px-3 py-2.5"
    >
      <Text variant="overline" className="flex-1">
        {t('reports.table.handle')}
      </Text>
      {COLUMNS.map(({ field, classes }) => (
        <Text key={field} variant="overline" className={`text-right ${classes}`}>
          {t(`reports.table.${field}`)}
        </Text>
      ))}
    </View>
  )
}

type Props = { row: ReportRow; isLast: boolean; onResolve?: (row: ReportRow) => void }

export function PreviewTableRow({ row, isLast, onResolve }: Props) {
  const { t } = useTranslation()
  const { problem, rowNumber } = row
  const description = describeRow(row)
  const note = description && t('reports.row.note', { rowNumber, description })
  const cells = COLUMNS.map(({ field, key, format, classes }) => {
    const value = row[key]
    const isInvalid = problem?.field === field
    const text = value === null ? (isInvalid && problem.text) || '—' : format(value)
    return { field, classes, text, isInvalid }
  })
  const figures = cells.map(({ field, text }) => `${t(`reports.table.${field}`)} ${text}`)
  const label = [getRowTitle(row), ...figures, note].filter(Boolean).join(', ')
  const isResolvable = onResolve !== undefined && isRowResolvable(row)
  const actionKey = row.isLinked ? 'change' : problem?.code === 'unknown_creator' ? 'add' : 'link'
  const noteColor = problem ? 'accent' : 'textSecondary'

  const rowClasses = `min-h-touch justify-center gap-0.5 border-x border-b border-border px-3 py-2.5 ${problem ? 'bg-accentSurface' : 'bg-surface'} ${isLast ? 'rounded-b' : ''}`
  const content = (
    <>
      <View className="flex-row gap-2">
        <Text variant="numeric" numberOfLines={2} className="min-w-0 flex-1">
          {getRowTitle(row)}
        </Text>
        {cells.map(({ field, classes, text, isInvalid }) => (
          <Text
            key={field}
            variant="numeric"
            color={isInvalid ? 'accent' : 'text'}
            numberOfLines={1}
            className={`text-right ${classes}`}
          >
            {text}
          </Text>
        ))}
      </View>
      {note ? (
        <Text variant="footnote" color={noteColor}>
          {note}{' '}
          {isResolvable && (
            <Text variant="footnoteStrong" color="accent" className="underline">
              {t(`reports.row.actions.${actionKey}`)}
            </Text>
          )}
        </Text>
      ) : null}
    </>
  )
  return isResolvable ? (
    <Pressable label={label} onPress={() => onResolve(row)} className={rowClasses}>
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label} className={rowClasses}>
      {content}
    </View>
  )
}
