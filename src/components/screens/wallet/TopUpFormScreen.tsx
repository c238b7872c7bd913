import { useForm, Watch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import { FormNumberField } from '@/components/features/common/FormFields'
import { WriteButton } from '@/components/features/common/WriteButton'
import { TopUpPresets } from '@/components/features/wallet/TopUpPresets'
import { TopUpPreview } from '@/components/features/wallet/TopUpPreview'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useBrowser } from '@/hooks/useBrowser'
import { useIsTopUpUnavailable, useStartTopUp } from '@/hooks/wallet'
import { createResolver } from '@/lib/form-resolver'
import { formatRupiah } from '@/lib/format'
import { createNumberRule } from '@/lib/validation'
import { replaceWith } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const AMOUNT_LIMITS = inputLimits['post /wallet/topup'].amountIdr
const formSchema = z.object({ amountIdr: createNumberRule(AMOUNT_LIMITS, formatRupiah) })

/** A suggested amount, such as a shortfall, is raised to the minimum. A link gives it as text. */
function getInitialAmount(suggestion: number | string | undefined): number | null {
  const amountIdr = Number(suggestion)
  return Number.isSafeInteger(amountIdr) && amountIdr > 0
    ? Math.max(amountIdr, AMOUNT_LIMITS.minimum)
    : null
}

export function TopUpFormScreen({ route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation()
  const { openCheckout } = useBrowser()
  const isUnavailable = useIsTopUpUnavailable()
  const { control, handleSubmit, setValue } = useForm({
    resolver: createResolver(formSchema),
    defaultValues: { amountIdr: getInitialAmount(route.params?.amountIdr) },
  })
  const topUp = useStartTopUp(({ id, status, checkoutUrl }) => {
    replaceWith('TransactionDetail', { id })
    if (status === 'pending' && checkoutUrl) void openCheckout(checkoutUrl)
  })

  return (
    <ScrollingScreen
      title={t('common.topUp')}
      footer={
        <>
          {isUnavailable && (
            <Notice tone="warning" message={t('wallet.errors.checkout_not_configured')} />
          )}
          <WriteButton
            label={t('wallet.topUp.submit')}
            variant="accent"
            size="large"
            isDisabled={isUnavailable}
            isLoading={topUp.isPending}
            onPress={handleSubmit((values) => topUp.submit(values.amountIdr))}
          />
        </>
      }
    >
      <FormNumberField
        control={control}
        name="amountIdr"
        isRupiah
        label={t('wallet.topUp.amount')}
        hint={t('wallet.topUp.limits', AMOUNT_LIMITS)}
      />
      <Watch
        control={control}
        name="amountIdr"
        render={(amountIdr) => (
          <>
            <TopUpPresets
              amountIdr={amountIdr}
              onChange={(preset) => setValue('amountIdr', preset, { shouldValidate: true })}
            />
            <TopUpPreview amountIdr={amountIdr ?? 0} />
          </>
        )}
      />
      <Text variant="footnote" color="textSecondary">
        {t('wallet.topUp.explanation')}
      </Text>
    </ScrollingScreen>
  )
}
