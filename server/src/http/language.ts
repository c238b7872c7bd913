import type { Request } from 'express'

export type Language = 'en' | 'id'

/** The language of text that the server writes for this request, from `Accept-Language`. */
export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('en', 'id') === 'id' ? 'id' : 'en'
}
