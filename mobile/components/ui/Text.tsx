import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { manualTextScale, typeScale, useInks, type TextKind, type ToneName } from '@/theme';
import { layout } from './layout';

interface Props extends TextProps {
  /** `inherit` is for a span inside other text. */
  kind?: TextKind | 'inherit';
  tone?: ToneName;
  /** Caps the system's text size, for labels in a grid of fixed width whose facts are also shown in full elsewhere. */
  maxScale?: number;
}

const kinds = StyleSheet.create(typeScale);

export function textStyle(kind: TextKind, maxScale = Infinity) {
  if (manualTextScale === 1) return kinds[kind];
  const scale = Math.min(manualTextScale, maxScale);
  return {
    ...typeScale[kind],
    fontSize: typeScale[kind].fontSize * scale,
    lineHeight: typeScale[kind].lineHeight * scale,
  };
}

export function Text({ kind = 'body', tone, maxScale, style, ...rest }: Props) {
  const inks = useInks();
  const own = kind === 'inherit' ? null : [inks.plain, layout.shrink, textStyle(kind, maxScale)];
  return <NativeText maxFontSizeMultiplier={maxScale} style={[own, tone && inks[tone], style]} {...rest} />;
}
