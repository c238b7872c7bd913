import type { TextColor } from './Text'

export const TONES = {
  neutral: { surfaceClass: 'bg-surfaceMuted', color: 'text' },
  accent: { surfaceClass: 'bg-accentSurface', color: 'accent' },
  success: { surfaceClass: 'bg-successSurface', color: 'success' },
  warning: { surfaceClass: 'bg-warningSurface', color: 'warning' },
} satisfies Record<string, { surfaceClass: string; color: TextColor }>

export type Tone = keyof typeof TONES
