import { useTranslation } from 'react-i18next'
import type { Creator } from '@/api/creators'
import { WriteSwitchRow } from '@/components/features/common/WriteSwitchRow'
import { useSetCreatorUgc } from '@/hooks/creators'

type Props = { creator: Creator }

export function UgcSwitch({ creator }: Props) {
  const { t } = useTranslation()
  const write = useSetCreatorUgc(creator.id)
  const isOn = write.isPending ? write.input === true : creator.ugcEnabled
  return (
    <WriteSwitchRow
      title={t('creators.ugc.title')}
      description={t(isOn ? 'creators.ugc.on' : 'creators.ugc.off')}
      isOn={isOn}
      isDisabled={write.isPending}
      onChange={write.submit}
    />
  )
}
