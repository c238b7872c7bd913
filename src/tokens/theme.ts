import { createContext, useContext } from 'react'
import tokens from './tokens.json'

export type ColorScheme = keyof typeof tokens.colors
export type ColorName = keyof typeof tokens.colors.light
export type Colors = Record<ColorName, string>

export const ColorSchemeContext = createContext<ColorScheme>('light')

/** Colour values for props that take no `className`, such as an SVG's fill. */
export function useColors(): Colors {
  return tokens.colors[useContext(ColorSchemeContext)]
}

export { tokens }
