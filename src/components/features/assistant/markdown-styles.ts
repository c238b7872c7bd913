import type { TextStyle } from 'react-native'
import { tokens, type Colors } from '@/tokens/theme'

function getTypeStyle(variant: keyof typeof tokens.typography): TextStyle {
  const { font, size, lineHeight } = tokens.typography[variant]
  return { fontFamily: font, fontSize: size, lineHeight }
}

/** Replaces the library's style for each node type. Other types keep their default. */
export function createMarkdownStyles(colors: Colors): Record<string, TextStyle> {
  const heading = { ...getTypeStyle('total'), flexDirection: 'row', marginTop: 4 } as const
  const code = { ...getTypeStyle('numeric'), backgroundColor: colors.surfaceMuted }
  const codeBlock = { ...code, padding: 12, borderRadius: tokens.radius.default }
  const listMarker = { minWidth: 18, marginRight: 4, paddingLeft: 2 }
  return {
    body: { ...getTypeStyle('body'), color: colors.text, gap: 8 },
    paragraph: {},
    heading1: { ...heading, ...getTypeStyle('subtitle') },
    heading2: { ...heading, ...getTypeStyle('subtitle') },
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    // Each weight is a font of its own. Android falls back to the system font for `fontWeight`.
    strong: { fontFamily: tokens.typography.total.font },
    em: { color: colors.textSecondary },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    bullet_list: { gap: 6 },
    ordered_list: { gap: 6 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: { borderLeftWidth: 2, borderColor: colors.borderStrong, paddingLeft: 12, gap: 8 },
    hr: { height: 1, backgroundColor: colors.border },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: { borderTopWidth: 1, borderColor: colors.border },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: { ...getTypeStyle('footnoteStrong'), flex: 1, padding: 6 },
    td: { ...getTypeStyle('footnote'), flex: 1, padding: 6 },
  }
}
