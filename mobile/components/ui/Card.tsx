import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { layout } from './layout';
import { Touchable } from './Touchable';

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    padding: space.lg,
    gap: space.sm,
  },
  footer: { paddingTop: space.sm, rowGap: space.xs, borderTopWidth: 1, borderColor: palette.line },
}));

export function Card({ style, onPress, ...rest }: ViewProps & { onPress?(): void }) {
  const cardStyle = [useStyles().card, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...rest} /> : <View style={cardStyle} {...rest} />;
}

/** A card's lesser facts, in a row under a hairline. */
export function CardFooter({ children }: { children: ReactNode }) {
  return <View style={[layout.wrap, useStyles().footer]}>{children}</View>;
}
