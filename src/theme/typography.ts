import {colors} from './colors';

/** PostScript names. Each is one weight, so no style sets `fontWeight`. */
export const fonts = {
  black: 'Lato-Black',
  bold: 'Lato-Bold',
  regular: 'Lato-Regular',
} as const;

interface VariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: string;
}

function createVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string = colors.text,
): VariantStyle {
  return {fontFamily, fontSize, lineHeight, color};
}

export const textVariants = {
  display: {...createVariant(fonts.black, 34, 40), letterSpacing: -0.6},
  page: {...createVariant(fonts.black, 26, 32), letterSpacing: -0.5},
  section: {...createVariant(fonts.black, 18, 23), letterSpacing: -0.2},
  button: createVariant(fonts.black, 16.5, 21),
  card: createVariant(fonts.black, 16, 21),
  chip: createVariant(fonts.black, 13.5, 18),
  pill: createVariant(fonts.black, 12.5, 16),
  input: createVariant(fonts.bold, 16, 21),
  body: createVariant(fonts.bold, 14.5, 20),
  caption: createVariant(fonts.bold, 13.5, 18, colors.textSecondary),
  label: createVariant(fonts.bold, 12, 16, colors.textSecondary),
  tab: createVariant(fonts.bold, 11.5, 15, colors.textSecondary),
  paragraph: createVariant(fonts.regular, 15, 22),
} as const;

export type TextVariant = keyof typeof textVariants;
