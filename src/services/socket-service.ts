export type SocketService = object

export const deviceSocketService: SocketService = {}
