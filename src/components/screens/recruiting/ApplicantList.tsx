import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Application } from '@/api/recruiting'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import {
  ApplicantCard,
  ApplicantCardsSkeleton,
} from '@/components/features/recruiting/ApplicantCard'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useApplications, useDeleteApplication } from '@/hooks/recruiting'
import { navigateTo } from '@/navigation/navigate'

type Props = { tabs: ReactNode }

export function ApplicantList({ tabs }: Props) {
  const { t } = useTranslation()
  const applications = useApplications()
  const [deletionTarget, setDeletionTarget] = useState<Application>()
  const closeSheet = (): void => setDeletionTarget(undefined)
  const deleteApplication = useDeleteApplication(closeSheet)
  return (
    <ScreenFrame title={t('common.menu.TalentPool')} query={applications}>
      <PagedList
        query={applications}
        layout="cards"
        getKey={(application) => application.id}
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            onDelete={() => setDeletionTarget(application)}
          />
        )}
        header={tabs}
        skeleton={<ApplicantCardsSkeleton />}
        empty={
          <EmptyState
            icon="inbox"
            title={t('recruiting.applicants.emptyTitle')}
            description={t('recruiting.applicants.emptyDescription')}
          >
            <Button
              label={t('recruiting.share.shareReferral')}
              icon="share-2"
              onPress={() => navigateTo('Share')}
            />
          </EmptyState>
        }
      />
      {deletionTarget && (
        <WriteSheet
          title={t('recruiting.applicants.deleteTitle')}
          description={t('recruiting.applicants.deleteDescription', { name: deletionTarget.name })}
          isOpen
          onClose={closeSheet}
          write={deleteApplication}
          submitLabel={t('recruiting.applicants.delete')}
          onSubmit={() => deleteApplication.submit(deletionTarget.id)}
        />
      )}
    </ScreenFrame>
  )
}
