export const MAX_HANDLE_LENGTH = 64

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@\s*/, '').toLowerCase()
}
