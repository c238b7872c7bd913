const LIST_MARKER = /^(?:[-*+•]|\d{1,2}[.)])\s+/

/** Returns `text` as a flat Markdown bullet list: its list items if it has any, else its lines. */
export function formatActionPoints(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
  const items = lines.filter((line) => LIST_MARKER.test(line))
  return (items.length > 0 ? items : lines)
    .map((line) => `- ${line.replace(LIST_MARKER, '')}`)
    .join('\n')
}
