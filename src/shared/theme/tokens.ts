import type { TextStyle } from 'react-native';

/** The colours that NetBox gives to statuses. */
export type Hue = 'green' | 'blue' | 'cyan' | 'yellow' | 'red' | 'purple' | 'gray';

export interface Theme {
  dark: boolean;
  page: string;
  panel: string;
  inset: string;
  line: string;
  /** The edge of an input, which has to stand out more than a hairline. */
  outline: string;
  ink: string;
  muted: string;
  accent: string;
  accentWash: string;
  onAccent: string;
  danger: string;
  scrim: string;
  hues: Record<Hue, { ink: string; wash: string }>;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    dark: false,
    page: '#F1F3F4',
    panel: '#FFFFFF',
    inset: '#E8ECED',
    line: '#D5DBDD',
    outline: '#7F8C92',
    ink: '#131B1E',
    muted: '#526067',
    accent: '#006A70',
    accentWash: '#DDF1F1',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    scrim: 'rgba(10, 16, 18, 0.5)',
    hues: {
      green: { ink: '#17652F', wash: '#DFF3E3' },
      blue: { ink: '#1554B0', wash: '#E1ECFC' },
      cyan: { ink: '#09627A', wash: '#D9F1F8' },
      yellow: { ink: '#755000', wash: '#FCF0CC' },
      red: { ink: '#AC221B', wash: '#FCE5E2' },
      purple: { ink: '#7A2E9E', wash: '#F3E5FA' },
      gray: { ink: '#465359', wash: '#E4E8EA' },
    },
  },
  dark: {
    dark: true,
    page: '#0E1315',
    panel: '#182023',
    inset: '#232D31',
    line: '#303C41',
    outline: '#6B7A80',
    ink: '#E9EEEF',
    muted: '#9DABB1',
    accent: '#5AD1CE',
    accentWash: '#123435',
    onAccent: '#052526',
    danger: '#FF9A90',
    scrim: 'rgba(0, 0, 0, 0.65)',
    hues: {
      green: { ink: '#7FD996', wash: '#173623' },
      blue: { ink: '#93BDFF', wash: '#182E4F' },
      cyan: { ink: '#76D3EE', wash: '#123440' },
      yellow: { ink: '#F0C860', wash: '#3B3010' },
      red: { ink: '#FFA39A', wash: '#48201D' },
      purple: { ink: '#DBA9F5', wash: '#392249' },
      gray: { ink: '#B9C4C9', wash: '#2B363B' },
    },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 8, lg: 12 } as const;

export const TOUCH_TARGET = 44;

/** How far these follow the user's text size. Any other text follows it all the way. */
export const mostTextScale = { tab: 1.2, header: 1.35, title: 1.5 } as const;

/** Centres content and keeps it readable on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

/** Each is both the file's name, which Android goes by, and the PostScript name, which iOS does. */
export const fonts = {
  regular: 'IBMPlexSans-Regular',
  italic: 'IBMPlexSans-Italic',
  medium: 'IBMPlexSans-Medium',
  bold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
  monoMedium: 'IBMPlexMono-Medium',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  monoTitle: { fontFamily: fonts.monoMedium, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  monoStrong: { fontFamily: fonts.monoMedium, fontSize: 14.5, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  strongCaption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  monoCaption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
