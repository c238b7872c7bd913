import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Campaign, Submission } from '@/api/campaigns'
import inputLimits from '@/api/input-limits.json'
import { CampaignOverview } from '@/components/features/campaigns/CampaignOverview'
import { CloseCampaignButton } from '@/components/features/campaigns/CloseCampaignButton'
import { DecisionButtons } from '@/components/features/campaigns/DecisionButtons'
import { RejectSubmissionsSheet } from '@/components/features/campaigns/RejectSubmissionsSheet'
import {
  SubmissionCard,
  SubmissionCardsSkeleton,
} from '@/components/features/campaigns/SubmissionCard'
import { SubmissionTabs } from '@/components/features/campaigns/SubmissionTabs'
import type { QueryState } from '@/components/features/common/QueryContent'
import { EmptyState } from '@/components/primitives/EmptyState'
import { IconButton } from '@/components/primitives/IconButton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useApproveSubmissions, useSubmissions } from '@/hooks/submissions'

const MAX_BATCH_SIZE = inputLimits['post /submissions/approve'].submissionIds.maxItems

type Props = { campaign: Campaign; query: QueryState }

/** A published or closed campaign with its submissions. */
export function CampaignReview({ campaign, query }: Props) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<Submission['status']>(
    campaign.status === 'closed' ? 'approved' : 'pending',
  )
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const [batchToReject, setBatchToReject] = useState<Submission[]>()
  const submissions = useSubmissions(campaign.id, status)
  const approve = useApproveSubmissions(campaign)

  // A decided submission leaves the pending list, and with it the selection.
  const pendingSubmissions = status === 'pending' ? (submissions.data ?? []) : []
  const selected = pendingSubmissions.filter(({ id }) => selectedIds.includes(id))
  const hasSelection = selected.length > 0
  const selectSubmissions = (batch: Submission[]): void =>
    setSelectedIds(batch.slice(0, MAX_BATCH_SIZE).map(({ id }) => id))

  const renderDecisions = (batch: Submission[], placement: 'card' | 'footer'): ReactNode => (
    <DecisionButtons
      batch={batch}
      placement={placement}
      remainingCount={campaign.quota - campaign.approvedCount}
      onApprove={approve.submit}
      onReject={setBatchToReject}
    />
  )

  function renderSubmission(submission: Submission): ReactElement {
    if (submission.status !== 'pending') return <SubmissionCard submission={submission} />
    const isSelected = selected.includes(submission)
    const others = selected.filter((other) => other !== submission)
    const onToggle = (): void => selectSubmissions(isSelected ? others : [...others, submission])
    return (
      <SubmissionCard
        submission={submission}
        selection={{ isSelected, onToggle }}
        actions={hasSelection ? null : renderDecisions([submission], 'card')}
      />
    )
  }

  const canClose = campaign.status === 'published' && campaign.pendingCount === 0
  return (
    <ScreenFrame
      title={campaign.title}
      query={query}
      actions={
        pendingSubmissions.length > 1 && (
          <IconButton
            icon={hasSelection ? 'x-square' : 'check-square'}
            label={t(hasSelection ? 'campaigns.review.selectNone' : 'campaigns.review.selectAll')}
            onPress={() => selectSubmissions(hasSelection ? [] : pendingSubmissions)}
          />
        )
      }
      footer={
        hasSelection
          ? renderDecisions(selected, 'footer')
          : canClose && <CloseCampaignButton campaign={campaign} />
      }
    >
      <PagedList
        query={submissions}
        layout="cards"
        getKey={(submission) => submission.id}
        renderItem={renderSubmission}
        header={
          <>
            <CampaignOverview campaign={campaign} />
            <SubmissionTabs campaign={campaign} value={status} onChange={setStatus} />
          </>
        }
        skeleton={<SubmissionCardsSkeleton />}
        empty={
          <EmptyState
            icon="inbox"
            title={t(`campaigns.review.tabs.${status}.emptyTitle`)}
            description={t(`campaigns.review.tabs.${status}.emptyDescription`)}
          />
        }
      />
      {batchToReject && (
        <RejectSubmissionsSheet batch={batchToReject} onClose={() => setBatchToReject(undefined)} />
      )}
    </ScreenFrame>
  )
}
