import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { ApiRequest } from '@/api/request'
import { useSessionStore } from './session'
import { createPersistOptions } from './storage'

/** A PIN action that was sent and whose outcome is not known yet. It holds no PIN or token. */
export type PendingWrite = {
  idempotencyKey: string
  ownerId: string | undefined
  request: ApiRequest
  title: string
  authorisedAt: number
  /** Closes the form that made the request, so that it is not sent again. A restart drops it. */
  onLateSuccess?: (result: unknown) => void
}

type State = { writes: PendingWrite[] }

export const usePendingWritesStore = create<State>()(
  persist((): State => ({ writes: [] }), createPersistOptions('pending-writes')),
)

export function listPendingWrites(): PendingWrite[] {
  const ownerId = useSessionStore.getState().owner?.id
  return usePendingWritesStore.getState().writes.filter((write) => write.ownerId === ownerId)
}

/** Stores the write before it is sent. A request that is already pending keeps its key. */
export async function savePendingWrite(
  request: ApiRequest,
  title: string,
  onLateSuccess?: PendingWrite['onLateSuccess'],
): Promise<PendingWrite> {
  const earlierWrite = listPendingWrites().find(
    (write) => JSON.stringify(write.request) === JSON.stringify(request),
  )
  const write: PendingWrite = {
    idempotencyKey: earlierWrite?.idempotencyKey ?? randomUUID(),
    ownerId: useSessionStore.getState().owner?.id,
    request,
    title,
    authorisedAt: Date.now(),
    onLateSuccess,
  }
  await usePendingWritesStore.setState(({ writes }) => ({
    writes: [...writes.filter((other) => other !== earlierWrite), write],
  }))
  return write
}

export function removePendingWrite({ idempotencyKey }: PendingWrite): void {
  usePendingWritesStore.setState(({ writes }) => ({
    writes: writes.filter((write) => write.idempotencyKey !== idempotencyKey),
  }))
}
