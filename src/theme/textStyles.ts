import type { TextStyle } from 'react-native';

/** Each is both the PostScript name, which iOS uses, and the file name, which Android uses. */
export const FONTS = {
  regular: 'GoogleSans-Regular',
  medium: 'GoogleSans-Medium',
  bold: 'GoogleSans-Bold',
  icons: 'Ionicons',
} as const;

export const FONT_ASSETS = {
  [FONTS.regular]: require('../../assets/fonts/GoogleSans-Regular.ttf'),
  [FONTS.medium]: require('../../assets/fonts/GoogleSans-Medium.ttf'),
  [FONTS.bold]: require('../../assets/fonts/GoogleSans-Bold.ttf'),
  [FONTS.icons]: require('../../assets/fonts/Ionicons.ttf'),
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
