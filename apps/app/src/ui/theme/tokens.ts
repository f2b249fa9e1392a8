const light = {
  background: '#F7F3EA',
  surface: '#FFFDF8',
  sunken: '#ECE6D8',
  line: '#DDD5C3',
  /** The edge of a control, which needs a contrast of 3 where a hairline does not. */
  outline: '#7E8A95',
  text: '#0B2239',
  muted: '#4F6272',
  deep: '#0A2540',
  teal: '#08707A',
  coral: '#C8402B',
  success: '#1B7347',
  warning: '#8A5A00',
  danger: '#B3261E',
  /** Text on a fill of teal, coral or danger. */
  onAccent: '#FFFFFF',
  tealTint: '#DFEFEC',
  successTint: '#E1F1E4',
  warningTint: '#FAECCB',
  dangerTint: '#FBE5E0',
  hover: 'rgba(11, 34, 57, 0.05)',
  scrim: 'rgba(6, 20, 31, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#06141F',
  surface: '#0D2233',
  sunken: '#14304A',
  line: '#1F3C55',
  outline: '#557189',
  text: '#EEF4F5',
  muted: '#9DB2C0',
  deep: '#0A2540',
  teal: '#4FD0CF',
  coral: '#FF8468',
  success: '#5FD39A',
  warning: '#F2BF5B',
  danger: '#FF9A90',
  onAccent: '#06141F',
  tealTint: '#0F3843',
  successTint: '#11382F',
  warningTint: '#38311C',
  dangerTint: '#3D2429',
  hover: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const onWater: Colors = {
  ...dark,
  background: dark.deep,
  surface: '#12365A',
  sunken: '#1A4068',
  line: '#2A4F73',
  outline: '#7593AD',
  text: '#FFFFFF',
  muted: '#B9CEDB',
  teal: '#5FD6D0',
};

export const palettes = { light, dark, onWater };

/** The colours of water from the surface to the floor. */
export const water = ['#5FD6D0', '#0E7C95', '#0A2540'] as const;

/** Certification cards, which get deeper with each tier. Text on them is as on a band of water. */
export const cardGrounds = {
  tiers: ['#0A5560', '#094E66', '#0B4270', '#123468', '#0A2540', '#071A2C'],
  specialty: '#15463C',
} as const;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 10, card: 16, round: 999 } as const;

/** The least height and width of anything that can be pressed. */
export const TARGET_SIZE = 44;

export const fonts = {
  regular: 'Barlow_400Regular',
  strong: 'Barlow_600SemiBold',
  condensed: 'BarlowSemiCondensed_600SemiBold',
} as const;

export const typeScale = {
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase' },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 24 },
  heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.condensed, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: fonts.condensed, fontSize: 32, lineHeight: 38 },
  readout: { fontFamily: fonts.condensed, fontSize: 48, lineHeight: 54 },
} as const;
export type TextVariant = keyof typeof typeScale;

/** What a badge or a banner means, as its text colour and its ground. */
export const tones = {
  neutral: { color: 'muted', ground: 'sunken' },
  info: { color: 'teal', ground: 'tealTint' },
  success: { color: 'success', ground: 'successTint' },
  warning: { color: 'warning', ground: 'warningTint' },
  danger: { color: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { color: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;
