import { useTranslation } from 'react-i18next'
import type { ReportRow } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Notice } from '@/components/primitives/Notice'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { useAddCreators, useLinkRow } from '@/hooks/reports'
import { navigateTo } from '@/navigation/navigate'
import { getRowTitle } from './describe-row'

type Props = { reportId: string; row: ReportRow; onClose: () => void }

function getMatchState({ isLinked, problem }: ReportRow) {
  if (isLinked) return 'linked'
  if (problem?.code === 'unknown_creator') return 'unknown'
  return problem?.code === 'id_conflict' ? 'conflict' : 'unnamed'
}

export function ResolveRowSheet({ reportId, row, onClose }: Props) {
  const { t } = useTranslation()
  const { rowNumber } = row
  const options = { showsErrorInline: true, onSuccess: onClose }
  const addCreator = useAddCreators(reportId, options)
  const link = useLinkRow(reportId, rowNumber, options)
  const errorMessage = addCreator.errorMessage ?? link.errorMessage
  const matchState = getMatchState(row)

  function openCreatorList(): void {
    onClose()
    const handle = row.handle ?? undefined
    navigateTo('LinkCreator', { id: reportId, rowNumber: String(rowNumber), handle })
  }

  return (
    <Sheet
      title={t('reports.row.note', { rowNumber, description: getRowTitle(row) })}
      isOpen
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Notice tone="accent" message={errorMessage} /> : null}
          {matchState === 'unknown' && (
            <WriteButton
              label={t('reports.resolve.add')}
              icon="user-plus"
              variant="solid"
              size="large"
              isLoading={addCreator.isPending}
              onPress={() => addCreator.submit(rowNumber)}
            />
          )}
          <WriteButton
            label={t('reports.resolve.link')}
            icon="link"
            size="large"
            onPress={openCreatorList}
          />
          {matchState === 'linked' && (
            <WriteButton
              label={t('reports.resolve.unlink')}
              size="large"
              isLoading={link.isPending}
              onPress={() => link.submit(null)}
            />
          )}
        </>
      }
    >
      <Text color="textSecondary">
        {t(`reports.resolve.${matchState}`, { handle: row.creator?.handle })}
      </Text>
    </Sheet>
  )
}
