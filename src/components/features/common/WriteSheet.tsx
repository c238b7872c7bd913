import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import type { Write } from '@/hooks/useWrite'
import { useIsOffline } from '@/stores/connectivity'
import { WriteButton } from './WriteButton'

type Props = {
  title: string
  description?: string
  isOpen: boolean
  onClose: () => void
  /** Created with `showsErrorInline`, since a toast would be drawn under the sheet. */
  write: Pick<Write<never>, 'isPending' | 'errorMessage' | 'reset'>
  submitLabel: string
  onSubmit: () => void
  isSubmitDisabled?: boolean
  children?: ReactNode
}

/** A sheet that confirms a write or collects its input. */
export function WriteSheet({
  title,
  description,
  isOpen,
  onClose,
  write,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  children,
}: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()

  function closeSheet(): void {
    write.reset()
    onClose()
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={
        <>
          {isOffline && <Notice tone="warning" icon="wifi-off" message={t('errors.offline')} />}
          {!isOffline && write.errorMessage ? (
            <Notice tone="accent" message={write.errorMessage} />
          ) : null}
          <WriteButton
            label={submitLabel}
            variant="accent"
            size="large"
            isLoading={write.isPending}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
          />
        </>
      }
    >
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {children}
    </Sheet>
  )
}
