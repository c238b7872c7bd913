import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Card } from './Card'
import { Text, type TextColor } from './Text'

/** The width of an average character of the `title` variant, and the inset around the cells. */
const CHARACTER_WIDTH = 12.3
const HORIZONTAL_INSET = 34

const CELLS = {
  2: { classes: 'w-1/2 px-4', padding: 32 },
  3: { classes: 'w-1/3 px-3', padding: 24 },
}

export type Stat = { label: string; value: string; color?: TextColor; caption?: ReactNode }

type Props = { stats: Stat[]; columnCount?: keyof typeof CELLS }

export function StatGrid({ stats, columnCount = 2 }: Props) {
  const { width, fontScale } = useWindowDimensions()
  const cell = CELLS[columnCount]
  const valueWidth = (width - HORIZONTAL_INSET) / columnCount - cell.padding
  const maxTitleLength = valueWidth / (CHARACTER_WIDTH * fontScale)
  const valueVariant = stats.some(({ value }) => value.length > maxTitleLength)
    ? 'subtitle'
    : 'title'
  return (
    <Card variant="flush" className="flex-row flex-wrap">
      {stats.map(({ label, value, color, caption }, index) => (
        <View
          key={label}
          accessible
          className={`border-border py-3 ${cell.classes} ${index % columnCount > 0 ? 'border-l' : ''} ${index >= columnCount ? 'border-t' : ''}`}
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
