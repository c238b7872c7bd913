import { useTranslation } from 'react-i18next'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { formatRupiah } from '@/lib/format'

const PRESET_AMOUNTS_IDR = [500_000, 1_000_000, 5_000_000, 10_000_000, 25_000_000, 50_000_000]

type Props = { amountIdr: number | null; onChange: (amountIdr: number | null) => void }

export function TopUpPresets({ amountIdr, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <ChipGroup
      label={t('wallet.topUp.presets')}
      layout="grid"
      options={PRESET_AMOUNTS_IDR.map((value) => ({ value, label: formatRupiah(value) }))}
      value={amountIdr}
      onChange={onChange}
    />
  )
}
