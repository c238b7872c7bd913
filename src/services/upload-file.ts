/** React Native's `FormData` streams a file from its `uri`; the standard one takes a `Blob`. */
export type UploadFile = {
  name: string
  sizeBytes: number | undefined
  source: { uri: string; name: string; type: string } | Blob
}

export function createUploadBody(file: UploadFile, fields: Record<string, string> = {}): FormData {
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.append(name, value)
  body.append('file', file.source as Blob)
  return body
}
