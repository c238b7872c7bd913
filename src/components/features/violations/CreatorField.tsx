import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CreatorPickerSheet } from '@/components/features/creators/CreatorPickerSheet'
import { Field, FieldBox } from '@/components/primitives/Field'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'

export type ChosenCreator = { id: string; displayName: string; handle: string }

type Props = { creator?: ChosenCreator; error?: string; onSelect: (creator: ChosenCreator) => void }

export function CreatorField({ creator, error, onSelect }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('violations.form.creator')
  const placeholder = t('violations.form.chooseCreator')
  const value = creator ? `${creator.displayName} · @${creator.handle}` : placeholder
  return (
    <>
      <Field label={label} error={error}>
        <Pressable label={`${label}, ${value}`} onPress={() => setIsOpen(true)}>
          <FieldBox hasError={Boolean(error)}>
            <Text numberOfLines={1} color={creator ? 'text' : 'textSecondary'} className="flex-1">
              {value}
            </Text>
            <Icon name="search" />
          </FieldBox>
        </Pressable>
      </Field>
      <CreatorPickerSheet
        title={placeholder}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onSelect}
      />
    </>
  )
}
