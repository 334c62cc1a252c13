import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { manualTextScale, typeScale, useInks, type TextKind, type ToneName } from '@/theme';
import { layout } from './layout';

interface Props extends TextProps {
  /** `inherit` is for a span inside other text. */
  kind?: TextKind | 'inherit';
  tone?: ToneName;
  /** Caps the system's text size, for labels in a grid of fixed width whose facts are also shown in full elsewhere. */
  maxScale?: number;
  /** For a text with `aria-live`: what a phone says after it. */
  spokenDetail?: string;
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

const wordsOf = (children: ReactNode): string =>
  Children.toArray(children)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? wordsOf(child.props.children) : child))
    .join('');

/** A phone's own text ignores `aria-live`. */
function LiveText({ detail, ...text }: TextProps & { detail?: string }) {
  useAnnouncement(wordsOf(text.children), { isPolite: text['aria-live'] === 'polite', detail });
  return <NativeText {...text} />;
}

/** The props of a Text that screen readers announce as it appears, and again when it changes or gets a new key. */
export const URGENT = { role: 'alert', 'aria-live': 'assertive' } as const;

export function Text({ kind = 'body', tone, maxScale, spokenDetail, style, ...rest }: Props) {
  const inks = useInks();
  const own = kind === 'inherit' ? null : [inks.plain, layout.shrink, textStyle(kind, maxScale)];
  const text = { maxFontSizeMultiplier: maxScale, style: [own, tone && inks[tone], style], ...rest };
  const isLive = rest.role === 'alert' || (rest['aria-live'] ?? 'off') !== 'off';
  return isLive ? <LiveText detail={spokenDetail} {...text} /> : <NativeText {...text} />;
}
