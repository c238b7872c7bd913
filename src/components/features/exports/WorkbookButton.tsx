import type { ApiRequest } from '@/api/request'
import { IconButton } from '@/components/primitives/IconButton'
import { useShareDownload } from '@/hooks/useShareDownload'
import { useIsOffline } from '@/stores/connectivity'

type Props = { label: string; baseName: string; request: ApiRequest<ArrayBuffer> }

/** A header button that downloads a workbook and opens the share sheet with it. */
export function WorkbookButton({ label, baseName, request }: Props) {
  const download = useShareDownload()
  return (
    <IconButton
      icon="download"
      label={label}
      isDisabled={useIsOffline()}
      isLoading={download.isPending}
      onPress={() => download.submit({ request, baseName, extension: 'xlsx' })}
    />
  )
}
