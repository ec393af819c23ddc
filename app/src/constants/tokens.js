// The design tokens. `themes.js` turns them into Paper themes.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { badge: 8, field: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.6;

/** The limit for system text scaling inside fixed-size cells, such as those of a calendar grid. */
export const GRID_MAX_FONT_SCALE = 1.15;

/** The limit for system text scaling in headers, buttons and other single-line controls. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const LIGHT_COLORS = {
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  onPrimaryContainer: '#0D47A1',
  secondary: '#2E7D32',
  onSecondary: '#FFFFFF',
  tertiary: '#B45309',
  onTertiary: '#FFFFFF',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FFEBEE',
  onErrorContainer: '#8E1414',
  link: '#1565C0',
  backgroundTop: '#FFFFFF',
  background: '#F1F4F8',
  surface: '#FFFFFF',
  onSurface: '#1A1A1A',
  surfaceVariant: '#F1F3F6',
  onSurfaceVariant: '#5F6368',
  surfaceDisabled: '#E4E6EA',
  onSurfaceDisabled: '#80868B',
  inverseSurface: '#2D2D2D',
  inverseOnSurface: '#F5F5F5',
  inversePrimary: '#90CAF9',
  outline: '#DADCE0',
  outlineVariant: '#E8EAED',
  segmentTrack: '#E7E9ED',
  segmentThumb: '#FFFFFF',
  switchTrack: '#8E949B',
  switchThumb: '#FFFFFF',
  dayShift: '#FFE0B2',
  onDayShift: '#6D3600',
  nightShift: '#303F9F',
  onNightShift: '#FFFFFF',
  dayAccent: '#FFA726',
  nightAccent: '#303F9F',
  moon: '#FFE082',
  freeTime: '#DFF3E0',
  onFreeTime: '#1B5E20',
  warning: '#FFF3E0',
  onWarning: '#8A4200',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export const DARK_COLORS = {
  primary: '#90CAF9',
  onPrimary: '#0A2F5C',
  primaryContainer: '#16365A',
  onPrimaryContainer: '#D3E9FC',
  secondary: '#81C784',
  onSecondary: '#0E2F11',
  tertiary: '#FFB74D',
  onTertiary: '#3E2400',
  error: '#FF9E94',
  onError: '#4E0B06',
  errorContainer: '#4A1F1C',
  onErrorContainer: '#FFD3CE',
  link: '#90CAF9',
  backgroundTop: '#1A1A1A',
  background: '#121212',
  surface: '#232323',
  onSurface: '#E8E8E8',
  surfaceVariant: '#2F2F2F',
  onSurfaceVariant: '#B0B3B8',
  surfaceDisabled: '#333333',
  onSurfaceDisabled: '#8C8F94',
  inverseSurface: '#E8E8E8',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#0D47A1',
  outline: '#5F5F5F',
  outlineVariant: '#353535',
  segmentTrack: '#2F2F2F',
  segmentThumb: '#4D4D4D',
  switchTrack: '#707070',
  switchThumb: '#FFFFFF',
  dayShift: '#FFB74D',
  onDayShift: '#3E2400',
  nightShift: '#4656C7',
  onNightShift: '#FFFFFF',
  dayAccent: '#FFB74D',
  nightAccent: '#7C8AF0',
  moon: '#FFE082',
  freeTime: '#1C3620',
  onFreeTime: '#A5D6A7',
  warning: '#3D2A10',
  onWarning: '#FFCC80',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/**
 * The colours that users choose from. Records store `light`. A badge is `container` in the light
 * theme and `dark` in the dark theme, with `onContainer` as its text in both.
 */
export const SWATCHES = [
  { name: 'blue', light: '#1976D2', dark: '#64B5F6', container: '#C9E2FA', onContainer: '#0A2F5C' },
  { name: 'indigo', light: '#3F51B5', dark: '#9FA8DA', container: '#D3D7F2', onContainer: '#161D5A' },
  { name: 'purple', light: '#8E44C9', dark: '#CE93F0', container: '#E6D2F5', onContainer: '#3B1060' },
  { name: 'pink', light: '#D81B60', dark: '#F48FB1', container: '#FAD0DF', onContainer: '#5C0A29' },
  { name: 'red', light: '#D32F2F', dark: '#EF9A9A', container: '#FFD2D2', onContainer: '#5C1010' },
  { name: 'orange', light: '#D9560B', dark: '#FFAB70', container: '#FFD9BF', onContainer: '#522000' },
  { name: 'yellow', light: '#9A7400', dark: '#FFD54F', container: '#FFEEAA', onContainer: '#473500' },
  { name: 'green', light: '#2E7D32', dark: '#81C784', container: '#CBE9CC', onContainer: '#103813' },
  { name: 'teal', light: '#00897B', dark: '#4DB6AC', container: '#BFE5E1', onContainer: '#00302B' },
  { name: 'cyan', light: '#008CB4', dark: '#4DD0E1', container: '#B2EBF2', onContainer: '#003D44' },
  { name: 'brown', light: '#8D6E63', dark: '#BCAAA4', container: '#E4DAD6', onContainer: '#38251E' },
  { name: 'grey', light: '#5F7480', dark: '#B0BEC5', container: '#D8DFE3', onContainer: '#212D33' },
];
