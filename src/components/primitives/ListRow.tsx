import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Pressable } from './Pressable'
import { Text, type TextColor } from './Text'
import { useIsTextLarge } from './useIsTextLarge'

type Props = {
  title: string
  /** Shown beside the title, usually a `Badge`. */
  titleAccessory?: ReactNode
  description?: string
  descriptionLineCount?: number
  value?: string
  valueColor?: TextColor
  valueCaption?: string
  leading?: ReactNode
  /** Shown under `value`. A pressable row with no value and nothing here gets a chevron. */
  trailing?: ReactNode
  /** Replaces the label that is made from the row's texts, to include an accessory's. */
  accessibilityLabel?: string
  onPress?: () => void
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3'

export function ListRow(props: Props) {
  const {
    title,
    description,
    descriptionLineCount = 2,
    value,
    valueCaption,
    trailing,
    onPress,
  } = props
  const isTextLarge = useIsTextLarge()
  const lineFactor = isTextLarge ? 2 : 1
  const values = (
    <>
      {value ? (
        <Text variant="bodyStrong" color={props.valueColor}>
          {value}
        </Text>
      ) : null}
      {valueCaption ? (
        <Text variant="footnote" color="textSecondary">
          {valueCaption}
        </Text>
      ) : null}
    </>
  )
  const content = (
    <>
      {props.leading}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="bodyStrong"
            numberOfLines={(props.titleAccessory ? 1 : 2) * lineFactor}
            className="shrink"
          >
            {title}
          </Text>
          {props.titleAccessory}
        </View>
        {description ? (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={descriptionLineCount * lineFactor}
          >
            {description}
          </Text>
        ) : null}
        {isTextLarge && values}
      </View>
      <View className="items-end">
        {!isTextLarge && values}
        {trailing ?? (onPress && !value ? <Icon name="chevron-right" /> : null)}
      </View>
    </>
  )
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>
  const label =
    props.accessibilityLabel ?? [title, description, value, valueCaption].filter(Boolean).join(', ')
  return (
    <Pressable label={label} onPress={onPress} className={ROW_CLASSES}>
      {content}
    </Pressable>
  )
}
