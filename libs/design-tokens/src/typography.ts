/** PostScript names. Weight is chosen by family: `fontWeight` falls back to Roboto on Android. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  headingBold: 'PlusJakartaSans-Bold',
  headingExtraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const { regular, medium, semibold, headingBold, headingExtraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: headingExtraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  headline: { fontFamily: headingExtraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: headingBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typography;
