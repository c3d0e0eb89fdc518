/** `fill` is a background for `onFill` text, `tint` is a light background, and `text` is a foreground color. */
export interface ToneColors {
  fill: string;
  tint: string;
  text: string;
}

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

const fixed = {
  onFill: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.08)',
  floatingShadow: 'rgba(0, 0, 0, 0.24)',
  /** Video, the camera and the headset are dark in every theme. */
  stage: {
    background: '#000000',
    bar: '#1a1a1a',
    control: '#434343',
    scrim: 'rgba(0, 0, 0, 0.72)',
    text: '#ffffff',
    textSecondary: '#d9d9d9',
    success: '#73d13d',
    warning: '#ffc53d',
  },
};

export interface Colors extends Record<Tone, ToneColors>, Readonly<typeof fixed> {
  page: string;
  surface: string;
  text: string;
  textSecondary: string;
  accent: string;
  primaryDeep: string;
  border: string;
  divider: string;
}

const light: Colors = {
  ...fixed,
  page: '#f5f5f5',
  surface: '#ffffff',
  text: '#262626',
  textSecondary: '#595959',
  accent: '#1677ff',
  primaryDeep: '#003eb3',
  border: '#d9d9d9',
  divider: '#f0f0f0',
  primary: { fill: '#0958d9', tint: '#e6f4ff', text: '#0958d9' },
  success: { fill: '#237804', tint: '#f6ffed', text: '#237804' },
  warning: { fill: '#ad4e00', tint: '#fffbe6', text: '#ad4e00' },
  error: { fill: '#cf1322', tint: '#fff1f0', text: '#cf1322' },
  neutral: { fill: '#595959', tint: '#f0f0f0', text: '#595959' },
};

const dark: Colors = {
  ...fixed,
  backdrop: 'rgba(0, 0, 0, 0.7)',
  page: '#000000',
  surface: '#1f1f1f',
  text: '#ffffff',
  textSecondary: '#a6a6a6',
  accent: '#3c9ae8',
  primaryDeep: '#15417e',
  border: '#434343',
  divider: '#303030',
  primary: { fill: '#1668dc', tint: '#111d2c', text: '#65b7f3' },
  success: { fill: '#306317', tint: '#162312', text: '#8fd460' },
  warning: { fill: '#7c4a15', tint: '#2b2111', text: '#f3b765' },
  error: { fill: '#a61d24', tint: '#2a1215', text: '#f89f9a' },
  neutral: { fill: '#595959', tint: '#303030', text: '#bfbfbf' },
};

const highContrast: Colors = {
  ...fixed,
  page: '#ffffff',
  surface: '#ffffff',
  text: '#000000',
  textSecondary: '#000000',
  accent: '#0050a0',
  primaryDeep: '#002244',
  border: '#000000',
  divider: '#000000',
  primary: { ...light.primary, fill: '#003870', text: '#003870' },
  success: { ...light.success, fill: '#006400', text: '#006400' },
  warning: { ...light.warning, fill: '#8b4513', text: '#8b4513' },
  error: { ...light.error, fill: '#b22222', text: '#b22222' },
  neutral: { ...light.neutral, fill: '#000000', text: '#000000' },
};

export const PALETTES = { light, dark, highContrast };
export type PaletteName = keyof typeof PALETTES;
