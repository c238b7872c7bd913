import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input } from './Input'

const DEBOUNCE_MS = 250

type Props = {
  label: string
  /** Called once typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (search: string) => void
  autoFocus?: boolean
}

export function SearchField({ label, onSearch, autoFocus }: Props) {
  const { t } = useTranslation()
  const [text, setText] = useState('')

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS)
    return () => clearTimeout(timeout)
  }, [text, onSearch])

  return (
    <Input
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="x"
            label={t('common.clear')}
            onPress={() => setText('')}
            className="-mr-3"
          />
        )
      }
    />
  )
}
