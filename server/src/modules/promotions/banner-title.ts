import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create as createFont, type Font } from 'fontkit'

export const TITLE_FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter-tight/600SemiBold/InterTight_600SemiBold.ttf',
)

const titleFont = createFont(readFileSync(TITLE_FONT_FILE)) as Font

/** Joiners, variation selectors and the frame of a keycap, which separate no words. */
const ZERO_WIDTH_PATTERN = /[\p{Cf}\p{Variation_Selector}\p{Enclosing_Mark}]/gu
/** The font has glyphs for a few emoji, but Pango may draw those with a system font. */
const EMOJI_OR_CONTROL_PATTERN = /(?![©®™])[\p{Extended_Pictographic}\p{Cc}]/u

function isPrintable(text: string): boolean {
  return (
    !EMOJI_OR_CONTROL_PATTERN.test(text) &&
    [...text].every((character) => titleFont.hasGlyphForCodePoint(character.codePointAt(0)!))
  )
}

/** Returns `character`, else its plain form (`𝐁` gives `B`), else a space. */
function toPrintableCharacter(character: string): string {
  return [character, character.normalize('NFKC')].find(isPrintable) ?? ' '
}

/** Reduces `title` to the font's characters. Pango draws any other as a box of hexadecimal digits. */
export function toPrintableTitle(title: string): string {
  return Array.from(title.normalize('NFC').replace(ZERO_WIDTH_PATTERN, ''), toPrintableCharacter)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[!?,.]+(?: |$))/g, '')
    .trim()
}
