import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const fontAssets = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold };

/** Android ignores `fontWeight` on a font loaded at run time, so each weight is a family. */
export const fontFamilies = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  micro: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const;
