import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Roster } from '@/api/creators'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { Notice } from '@/components/primitives/Notice'
import { useSetInactiveUgc } from '@/hooks/creators'

type Props = { roster: Roster }

/** Turns UGC off for all inactive creators, or on again once it is off for all of them. */
export function InactiveUgcNotice({ roster: { counts, inactiveUgcEnabledCount } }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const write = useSetInactiveUgc(() => setIsOpen(false))
  if (counts.inactive === 0) return null

  const isEnabling = inactiveUgcEnabledCount === 0
  const key = `creators.inactiveUgc.${isEnabling ? 'enable' : 'disable'}` as const
  return (
    <>
      <Notice
        icon="film"
        tone={isEnabling ? 'neutral' : 'warning'}
        message={t(`${key}.notice`, {
          count: isEnabling ? counts.inactive : inactiveUgcEnabledCount,
        })}
        action={{ label: t(`${key}.action`), onPress: () => setIsOpen(true) }}
      />
      <WriteSheet
        title={t(`${key}.title`)}
        description={t(`${key}.description`)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        write={write}
        submitLabel={t(`${key}.submit`)}
        onSubmit={() => write.submit(isEnabling)}
      />
    </>
  )
}
