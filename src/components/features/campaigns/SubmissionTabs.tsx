import { useTranslation } from 'react-i18next'
import type { Campaign, Submission } from '@/api/campaigns'
import { Tabs } from '@/components/primitives/Tabs'
import { formatInteger } from '@/lib/format'

const STATUSES = ['pending', 'approved', 'rejected'] as const

type Props = {
  campaign: Campaign
  value: Submission['status']
  onChange: (status: Submission['status']) => void
}

export function SubmissionTabs({ campaign, ...props }: Props) {
  const { t } = useTranslation()
  const options = STATUSES.map((status) => {
    const name = t(`campaigns.review.tabs.${status}.name`)
    const count = campaign[`${status}Count`]
    return { value: status, label: count > 0 ? `${name} · ${formatInteger(count)}` : name }
  })
  return <Tabs options={options} {...props} />
}
