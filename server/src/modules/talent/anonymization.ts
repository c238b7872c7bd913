import { maskHandle } from '../../lib/masking.js'
import type { Prospect } from './tables.js'

const MIN_PARTIAL_MASK_DIGIT_COUNT = 9

/** Masks `andini88@mail.example` as `an***8@***` and `0812 3456 7890` as `0812***90`. */
export function maskContact(contact: string): string {
  const separatorIndex = contact.lastIndexOf('@')
  if (separatorIndex > 0) return `${maskHandle(contact.slice(0, separatorIndex))}@***`
  const digits = contact.replace(/[\s().-]/g, '')
  if (!/^\+?\d+$/.test(digits) || digits.length < MIN_PARTIAL_MASK_DIGIT_COUNT) {
    return maskHandle(contact)
  }
  return `${digits.slice(0, 4)}***${digits.slice(-2)}`
}

export function getFollowerBand(followerCount: number): Prospect['followerBand'] {
  if (followerCount < 1000) return 'under_1k'
  if (followerCount < 10_000) return '1k_10k'
  if (followerCount < 100_000) return '10k_100k'
  return followerCount < 1_000_000 ? '100k_1m' : 'over_1m'
}
