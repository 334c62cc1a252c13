import { View, type ViewProps } from 'react-native';
import { corner, space, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    padding: space.lg,
    gap: space.sm,
  },
}));

export function Card({ style, onPress, ...rest }: ViewProps & { onPress?(): void }) {
  const cardStyle = [useStyles().card, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...rest} /> : <View style={cardStyle} {...rest} />;
}
