// The app's colours from src/tokens/tokens.json, which the server is deployed without.
// test/website/layout.test.ts fails if the two differ.

export const LIGHT_COLORS = {
  background: '#F3EFE4',
  surface: '#FBF8F1',
  border: '#DDD5C2',
  borderStrong: '#8A8070',
  text: '#1C1713',
  textSecondary: '#5E564B',
  accent: '#C0202E',
  onAccent: '#FBF8F1',
  accentSurface: '#F8E4DF',
  success: '#1D6843',
  successSurface: '#DFEBDC',
}

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#141110',
  surface: '#1E1A17',
  border: '#37312A',
  borderStrong: '#7D7464',
  text: '#F0EADC',
  textSecondary: '#B3A999',
  accent: '#FF6B70',
  onAccent: '#1C1713',
  accentSurface: '#3A1D1C',
  success: '#7BCB9C',
  successSurface: '#1A2E22',
}
