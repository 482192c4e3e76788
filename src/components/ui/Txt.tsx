import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, type Ink } from '../../constants/theme';

export interface TxtProps extends TextProps {
  kind?: keyof typeof kinds;
  ink?: Ink;
  centered?: boolean;
}

export function Txt({
  kind = 'body',
  ink = 'text',
  centered,
  style,
  ...rest
}: TxtProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[kinds[kind], { color: colors[ink] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  tracking = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing: fontSize * tracking };
}

const kinds = StyleSheet.create({
  display: face(fonts.words, 30, 38, '800', -0.03),
  title: face(fonts.words, 26, 33, '800', -0.03),
  heading: face(fonts.words, 22, 29, '800', -0.03),
  subheading: face(fonts.words, 20, 26, '800', -0.03),
  name: face(fonts.words, 16, 22, '700', -0.01),
  prose: face(fonts.words, 16, 26, '500'),
  label: face(fonts.words, 14, 20, '700'),
  body: face(fonts.words, 14, 21, '500'),
  caption: face(fonts.words, 12, 17, '500'),
  tag: face(fonts.words, 12, 16, '700'),
  eyebrow: { ...face(fonts.words, 11, 16, '700', 0.12), textTransform: 'uppercase' },
  fact: face(fonts.figures, 12, 17, '500', -0.02),
  figure: face(fonts.figures, 14, 20, '700', -0.02),
  price: face(fonts.figures, 18, 24, '700', -0.03),
  total: face(fonts.figures, 30, 38, '700', -0.04),
});
