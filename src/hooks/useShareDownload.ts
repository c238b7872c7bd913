import type { ApiRequest } from '@/api/request'
import { useServices } from '@/services/services'
import type { SharedFile } from '@/services/share-service'
import { useWrite, type Write } from './useWrite'

export type Download = Omit<SharedFile, 'content'> & { request: ApiRequest<ArrayBuffer> }

/** Downloads a file from the server and opens the share sheet with it. */
export function useShareDownload(): Write<Download> {
  const { share } = useServices()
  return useWrite({
    request: ({ request }: Download) => ({ ...request, isDownload: true }),
    onSuccess: (content, { baseName, extension }) =>
      share.shareFile({ baseName, extension, content }),
    invalidates: [],
  })
}
