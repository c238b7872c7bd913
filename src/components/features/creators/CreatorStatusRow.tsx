import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Creator } from '@/api/creators'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { ListRow } from '@/components/primitives/ListRow'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { useChangeCreatorStatus } from '@/hooks/creators'

type Props = { creator: Creator }

/** Marks an active creator inactive, or the reverse, and offers to switch their UGC to match. */
export function CreatorStatusRow({ creator }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [changesUgc, setChangesUgc] = useState(false)
  const write = useChangeCreatorStatus(creator.id, () => setIsOpen(false))
  const isActivating = creator.status !== 'active'
  const action = isActivating ? 'activate' : 'deactivate'
  const label = t(`creators.${action}.action`)

  function openSheet(): void {
    setChangesUgc(false)
    setIsOpen(true)
  }

  function submitChange(): void {
    write.submit({
      status: isActivating ? 'active' : 'inactive',
      ugcEnabled: changesUgc ? isActivating : undefined,
    })
  }

  return (
    <>
      <ListRow title={label} description={t(`creators.${action}.hint`)} onPress={openSheet} />
      <WriteSheet
        title={label}
        description={t(`creators.${action}.description`, { displayName: creator.displayName })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        write={write}
        submitLabel={label}
        onSubmit={submitChange}
      >
        {creator.ugcEnabled !== isActivating && (
          <SwitchRow
            title={t(`creators.${action}.changeUgc`)}
            isOn={changesUgc}
            onChange={setChangesUgc}
          />
        )}
      </WriteSheet>
    </>
  )
}
