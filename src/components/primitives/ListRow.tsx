import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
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
/** The width of a value's average character, and the share of the window that a value may take. */
const CHARACTER_WIDTH = 8
const MAX_VALUE_FRACTION = 0.36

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
  const { width } = useWindowDimensions()
  const isValueWide = (value?.length ?? 0) * CHARACTER_WIDTH > width * MAX_VALUE_FRACTION
  const isValueUnderTitle = isTextLarge || (isValueWide && Boolean(props.leading))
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
        {isValueUnderTitle && values}
      </View>
      <View className="items-end">
        {!isValueUnderTitle && values}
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
