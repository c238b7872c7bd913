import fc from 'fast-check'
import { formatRecentTime } from '@/lib/dates'
import {
  formatCompactRupiah,
  formatDecimal,
  formatHours,
  formatRupiah,
  getInitials,
} from '@/lib/format'

test.each([
  [0, 'Rp 0'],
  [1_250_000, 'Rp 1.250.000'],
  [-250_000, '−Rp 250.000'],
  [1e15, 'Rp 1.000.000.000.000.000'],
])('%d rupiah is %s', (amountIdr, expectedText) => {
  expect(formatRupiah(amountIdr)).toBe(expectedText)
})

test('a formatted amount keeps every digit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e15 }),
      (amountIdr) => Number(formatRupiah(amountIdr).replace(/\D/g, '')) === amountIdr,
    ),
  )
})

test.each([
  [999_999, 'Rp 999.999'],
  [126_189_000, 'Rp 126,2 jt'],
  [999_949_999, 'Rp 999,9 jt'],
  [999_950_000, 'Rp 1 M'],
  [2_000_000_000, 'Rp 2 M'],
])('%d rupiah is %s in compact form', (amountIdr, expectedText) => {
  expect(formatCompactRupiah(amountIdr)).toBe(expectedText)
})

test('hours are truncated, not rounded', () => {
  expect(formatHours(1199)).toBe('19,9')
})

test('a rate keeps its decimals', () => {
  expect(formatDecimal(1075.0025)).toBe('1.075,0025')
})

test('initials do not split an emoji', () => {
  expect(getInitials('🌸 dinda')).toBe('🌸D')
})

test('a time before today includes its date', () => {
  expect(formatRecentTime(new Date(2020, 0, 8, 9, 12))).toBe('8 Jan 2020, 09:12')
})
