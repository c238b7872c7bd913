export type RealtimeMessage =
  | { type: 'emit'; agencyId: string; event: string; payload: unknown }
  | { type: 'disconnect'; sessionId: string }

export type Publisher = { publish: (message: RealtimeMessage) => void }

/** Returns a publisher that queues messages until `flush` forwards them to `target`. */
export function bufferPublisher(target: Publisher): { publisher: Publisher; flush: () => void } {
  const messages: RealtimeMessage[] = []
  return {
    publisher: { publish: (message) => void messages.push(message) },
    flush: () => messages.forEach((message) => target.publish(message)),
  }
}
