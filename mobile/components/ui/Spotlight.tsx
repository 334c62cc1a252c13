import { View, type ViewProps } from 'react-native';
import { PaletteProvider, corner, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.spotlight, borderRadius: corner.card, padding: space.lg, gap: space.xs },
}));

/** The dark card for a screen's one fact. Whatever is inside takes the dark palette, so `accent` text is lime. */
export function Spotlight({ style, children, ...rest }: ViewProps) {
  return (
    <View style={[useStyles().card, style]} {...rest}>
      <PaletteProvider scheme="dark">{children}</PaletteProvider>
    </View>
  );
}
