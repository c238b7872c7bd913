import { ApiError, describeError } from '@/api/errors'
import { english } from '@/locales/en'
import { indonesian } from '@/locales/id'

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  )
}

function listPlaceholders(texts) {
  // Indonesian has no singular, so its `_one` texts are never shown.
  const entries = flattenTexts(texts).filter(([key]) => !key.endsWith('_one'))
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(/\{\{.+?\}\}/g))]),
  )
}

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(indonesian)).toEqual(listPlaceholders(english))
})

test('no error code has a message in two domains', () => {
  const codes = Object.values(english).flatMap((domain) => Object.keys(domain.errors ?? {}))
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([])
})

test("an error's message is built from its code and details", () => {
  expect(
    describeError(new ApiError(409, 'insufficient_balance', '', { shortfallIdr: 575_000 })),
  ).toBe('Your balance is Rp 575.000 short.')
})

test("an unknown code falls back to the server's message", () => {
  expect(describeError(new ApiError(409, 'added_later', 'A newer rule refused this.'))).toBe(
    'A newer rule refused this.',
  )
})

test("users' text is not read as a placeholder", () => {
  const error = new ApiError(429, 'rate_limited', '', {
    retryAfterMinutes: '$t(common.back) {{x}}',
  })
  expect(describeError(error)).toContain('$t(common.back) {{x}}')
})
