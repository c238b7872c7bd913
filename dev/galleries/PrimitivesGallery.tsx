import { useState } from 'react'
import { View } from 'react-native'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { CheckMark } from '@/components/primitives/CheckMark'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Figure } from '@/components/primitives/Figure'
import { ListRow } from '@/components/primitives/ListRow'
import { Notice } from '@/components/primitives/Notice'
import { NumberField } from '@/components/primitives/NumberField'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SelectField } from '@/components/primitives/SelectField'
import { CardSkeleton, RowsSkeleton } from '@/components/primitives/Skeleton'
import { StatGrid } from '@/components/primitives/StatGrid'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { Tabs } from '@/components/primitives/Tabs'
import { Text, type TextVariant } from '@/components/primitives/Text'
import { TextField } from '@/components/primitives/TextField'
import { TONES, type Tone } from '@/components/primitives/tones'
import { ValueRow } from '@/components/primitives/ValueRow'
import { showToast } from '@/lib/toast'
import { tokens } from '@/tokens/theme'

const TONE_NAMES = Object.keys(TONES) as Tone[]
const TEXT_VARIANTS = Object.keys(tokens.typography) as TextVariant[]
const OPTIONS = ['Pending', 'Approved', 'Rejected'].map((label) => ({ label, value: label }))

const showSampleToast = (): void => showToast({ tone: 'success', message: 'Pressed.' })

export function PrimitivesGallery() {
  const [choice, setChoice] = useState('Pending')
  const [amountIdr, setAmountIdr] = useState<number | null>(50_000)
  const [isOn, setIsOn] = useState(true)
  const choiceProps = { options: OPTIONS, value: choice, onChange: setChoice }
  return (
    <>
      <Card>
        {TEXT_VARIANTS.map((variant) => (
          <Text key={variant} variant={variant}>
            {variant}
          </Text>
        ))}
      </Card>
      <View className="flex-row flex-wrap gap-2">
        {(['accent', 'solid', 'outline', 'link'] as const).map((variant) => (
          <Button key={variant} label={variant} variant={variant} onPress={showSampleToast} />
        ))}
        <Button label="Disabled" isDisabled onPress={showSampleToast} />
        <Button label="Loading" isLoading onPress={showSampleToast} />
      </View>
      <Tabs {...choiceProps} />
      <ChipGroup label="Status" {...choiceProps} />
      <SelectField label="Status" {...choiceProps} />
      <NumberField
        label="Reward"
        isRupiah
        value={amountIdr}
        onChange={setAmountIdr}
        hint="Per approved submission"
      />
      <TextField label="Title" error="Fill this in." />
      {TONE_NAMES.map((tone) => (
        <Notice key={tone} tone={tone} message={`A ${tone} notice`} />
      ))}
      <RowGroup>
        {TONE_NAMES.map((tone) => (
          <ListRow
            key={tone}
            leading={<Avatar name="Dinda Ayu" tone={tone} />}
            title="Dinda Ayu Permatasari Kusumaningrum Putri"
            value="Rp 12.000.000"
            trailing={<Badge label={tone} tone={tone} />}
          />
        ))}
        <ListRow title="Check mark" leading={<CheckMark isChecked={isOn} />} />
        <SwitchRow title="Switch" isOn={isOn} onChange={setIsOn} />
      </RowGroup>
      <Card className="gap-1">
        <Figure value="Rp 999.999.999.999" />
        <ProgressBar label="Quota" fraction={0.6} />
        <ValueRow label="Royalty" value="Rp 900.000" />
        <ValueRow label="Net" value="Rp 920.000" isTotal />
      </Card>
      <StatGrid
        stats={[
          { label: 'Diamonds', value: '412.300' },
          { label: 'Hours', value: '126,5' },
        ]}
      />
      <EmptyState
        icon="inbox"
        title="Nothing here"
        description="What this is for, and the next step."
      />
      <CardSkeleton lineCount={2} />
      <RowsSkeleton rowCount={2} />
    </>
  )
}
