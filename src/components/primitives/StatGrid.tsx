import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from './Card'
import { Text, type TextColor } from './Text'

export type Stat = { label: string; value: string; color?: TextColor; caption?: ReactNode }

type Props = { stats: Stat[]; columnCount?: 2 | 3 }

export function StatGrid({ stats, columnCount = 2 }: Props) {
  const cellClasses = columnCount === 2 ? 'w-1/2 px-4' : 'w-1/3 px-3'
  const maxTitleLength = columnCount === 2 ? 11 : 6
  const valueVariant = stats.some(({ value }) => value.length > maxTitleLength)
    ? 'subtitle'
    : 'title'
  return (
    <Card variant="flush" className="flex-row flex-wrap">
      {stats.map(({ label, value, color, caption }, index) => (
        <View
          key={label}
          accessible
          className={`border-border py-3 ${cellClasses} ${index % columnCount > 0 ? 'border-l' : ''} ${index >= columnCount ? 'border-t' : ''}`}
        >
          <Text variant="overline">{label}</Text>
          <Text variant={valueVariant} color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          {caption ? (
            <Text variant="footnote" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  )
}
