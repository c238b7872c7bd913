import { useTranslation } from 'react-i18next'
import { Tabs } from '@/components/primitives/Tabs'

export const TALENT_TABS = ['discover', 'invited', 'applicants'] as const

export type TalentTab = (typeof TALENT_TABS)[number]

type Props = { value: TalentTab; onChange: (tab: TalentTab) => void }

export function TalentTabs(props: Props) {
  const { t } = useTranslation()
  const options = TALENT_TABS.map((value) => ({ value, label: t(`recruiting.tabs.${value}`) }))
  return <Tabs options={options} {...props} />
}
