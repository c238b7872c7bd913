import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { useSaveBonusLevels } from '@/hooks/bonus-levels'
import { formatMonth } from '@/lib/dates'
import { formatSignedRupiah } from '@/lib/format'
import { closeForm } from '@/navigation/navigate'
import type { LevelForm } from './level-form'
import { useSimulation } from './SimulationProvider'

type Props = { form: LevelForm }

/** Repeats the simulated difference, which scrolls out of view while a lower level is edited. */
export function LevelFormFooter({ form }: Props) {
  const { t } = useTranslation()
  const { isDirty } = useFormState({ control: form.control })
  const { comparison, isDraftValid } = useSimulation()
  const save = useSaveBonusLevels(closeForm)
  const noteKey = !isDirty ? 'unchanged' : isDraftValid ? 'appliesNext' : 'incomplete'
  return (
    <>
      {isDirty && comparison ? (
        <ValueRow
          label={t('levels.footer.difference', { month: formatMonth(comparison.month, 'short') })}
          value={formatSignedRupiah(comparison.draft.costIdr - comparison.current.costIdr)}
        />
      ) : (
        <Text color="textSecondary" className="py-1">
          {t(`levels.footer.${noteKey}`)}
        </Text>
      )}
      <WriteButton
        label={t('levels.save')}
        variant="accent"
        size="large"
        isDisabled={!isDirty}
        isLoading={save.isPending}
        onPress={form.handleSubmit(({ levels }) => save.submit(levels))}
      />
      <DiscardGuard control={form.control} />
    </>
  )
}
