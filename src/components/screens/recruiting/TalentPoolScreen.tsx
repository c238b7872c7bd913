import { TALENT_TABS, TalentTabs } from '@/components/features/recruiting/TalentTabs'
import type { ScreenProps } from '@/navigation/types'
import { ApplicantList } from './ApplicantList'
import { ProspectList } from './ProspectList'

export function TalentPoolScreen({ route, navigation }: ScreenProps<'TalentPool'>) {
  const tab = TALENT_TABS.find((tab) => tab === route.params?.tab) ?? 'discover'
  const tabs = <TalentTabs value={tab} onChange={(tab) => navigation.setParams({ tab })} />
  if (tab === 'applicants') return <ApplicantList tabs={tabs} />
  return <ProspectList key={tab} tabs={tabs} isInvitedOnly={tab === 'invited'} />
}
