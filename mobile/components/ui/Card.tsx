import { View, type ViewProps } from 'react-native';
import { corner, depth, space, themedSheet } from '@/theme';
import { Touchable } from './Touchable';

const useSheet = themedSheet((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: depth.card,
    padding: space.lg,
    gap: space.sm,
  },
}));

export function Card({ style, onPress, ...rest }: ViewProps & { onPress?(): void }) {
  const styles = [useSheet().card, style];
  return onPress ? <Touchable onPress={onPress} style={styles} {...rest} /> : <View style={styles} {...rest} />;
}
