import { z } from 'zod'
import { createTextInput, idSchema, instantOutput } from '../../http/schemas.js'
import { MAX_HANDLE_LENGTH, normalizeHandle } from '../creators/handle.js'

export const settingsInput = z.object({
  introduction: createTextInput(1000, 0),
  showsBonusLevels: z.boolean(),
  showsEvents: z.boolean(),
})

export const websiteOutput = z.object({
  ...settingsInput.shape,
  websiteUrl: z.string(),
  referralUrl: z.string(),
  referralCode: z.string(),
  applicationCount: z.int(),
  referredApplicationCount: z.int(),
})

export const APPLICATION_MAX_LENGTHS = {
  name: 100,
  handle: MAX_HANDLE_LENGTH,
  phone: 30,
  message: 500,
}

/** Converts to E.164. A number without a country code is Indonesian: `0812…` gives `+62812…`. */
function normalizePhone(text: string): string {
  return text.replace(/[\s().-]/g, '').replace(/^(?:\+?620?|0(?!0)|(?=8))/, '+62')
}

export const applicationInput = z.object({
  name: createTextInput(APPLICATION_MAX_LENGTHS.name),
  handle: createTextInput(APPLICATION_MAX_LENGTHS.handle)
    .transform(normalizeHandle)
    .pipe(z.string().regex(/^\S+$/)),
  phone: createTextInput(APPLICATION_MAX_LENGTHS.phone)
    .transform(normalizePhone)
    .pipe(z.e164().min(10)),
  // A browser counts a line break as one character for `maxlength`, but sends it as CRLF.
  message: z
    .string()
    .transform((text) => text.replaceAll('\r\n', '\n'))
    .pipe(createTextInput(APPLICATION_MAX_LENGTHS.message, 0)),
})

export type ApplicationField = keyof z.input<typeof applicationInput>

export const applicationOutput = z.object({
  id: idSchema,
  name: z.string(),
  handle: z.string(),
  phone: z.string(),
  message: z.string(),
  isReferred: z.boolean(),
  createdAt: instantOutput,
})
