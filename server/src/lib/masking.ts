const MASK = '***'

/** Below this length, three visible characters would leave at most one hidden. */
const MIN_PARTIAL_MASK_LENGTH = 5

const MIN_NAME_WORD_LENGTH = 3

/** Masks `andini88` as `an***8`. The mask's length is constant, and a short handle is masked whole. */
export function maskHandle(handle: string): string {
  const characters = [...handle]
  if (characters.length < MIN_PARTIAL_MASK_LENGTH) return MASK
  return `${characters.slice(0, 2).join('')}${MASK}${characters.at(-1)}`
}

/** Masks each of `names`, and each of their words, where `text` has it as a whole word. */
export function maskNames(text: string, names: string[]): string {
  const words = names
    .flatMap((name) => name.split(/[^\p{L}\p{N}]+/u))
    .filter((word) => word.length >= MIN_NAME_WORD_LENGTH)
  const alternatives = [...names, ...words]
    .toSorted((first, second) => second.length - first.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&'))
  return text.replace(new RegExp(`(?<!\\p{L})(?:${alternatives.join('|')})(?!\\p{L})`, 'giu'), MASK)
}
