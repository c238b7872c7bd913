import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/primitives/Avatar'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { useInsightsOfCreator } from '@/hooks/insights'
import { INSIGHT_APPEARANCES } from './insight-kinds'
import { describeInsight } from './insight-texts'
import { InsightMessageButton } from './InsightMessageButton'

type Props = { creatorId: string }

export function CreatorInsights({ creatorId }: Props) {
  const { t } = useTranslation()
  const items = useInsightsOfCreator(creatorId).data?.insights ?? []
  const month = items[0]?.month
  if (!month) return null
  return (
    <>
      <SectionLabel label={t('insights.heading', { month })} />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.insight.kind}
            leading={<Avatar {...INSIGHT_APPEARANCES[item.insight.kind]} />}
            title={t(`insights.kinds.${item.insight.kind}.label`)}
            description={describeInsight(t, item).description}
            descriptionLineCount={4}
            trailing={<InsightMessageButton item={item} />}
          />
        ))}
      </RowGroup>
    </>
  )
}
