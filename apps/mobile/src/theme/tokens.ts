export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { input: 8, button: 10, card: 12, chip: 20, sheet: 20, round: 999 } as const;

/** Sized for gloved hands. */
export const touchTarget = { normal: 48, large: 56 } as const;

export const WIDE_LAYOUT_MIN_WIDTH = 768;

/** Below this `useTextWidth`, rows omit their icon or avatar and stack their columns. */
export const FULL_ROW_MIN_TEXT_WIDTH = 260;

/** Headers, banners and toolbars do not scroll, so their text grows less than the content's. */
export const MAX_HEADER_TEXT_SCALE = 1.3;

export const typeScale = {
  step: { fontSize: 25, fontWeight: '700' },
  screen: { fontSize: 22, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '700' },
  title: { fontSize: 16, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '500' },
  detail: { fontSize: 13, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '500' },
} as const;
export type TextVariant = keyof typeof typeScale;
