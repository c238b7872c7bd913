/** The app's light theme. */
export const COLORS = {
  background: '#F3EFE4',
  surface: '#FBF8F1',
  surfaceMuted: '#E9E3D3',
  border: '#DDD5C2',
  text: '#1C1713',
  textSecondary: '#5E564B',
  accent: '#C0202E',
  success: '#1D6843',
  warning: '#7F5200',
  warningSurface: '#F5E7C4',
  inverseText: '#F3EFE4',
  inverseTextSecondary: '#B3A999',
}
