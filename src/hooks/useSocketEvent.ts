import { useEffect, useRef } from 'react'
import type { SocketEvents } from '@/api/types'
import { useServices } from '@/services/services'

/** Calls the latest `handler` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): void {
  const { socket } = useServices()
  const handlerRef = useRef(handler)
  useEffect(() => {
    handlerRef.current = handler
  })
  useEffect(() => socket.subscribe(name, (payload) => handlerRef.current(payload)), [socket, name])
}
