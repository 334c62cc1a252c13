import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, layout } from '@/components/ui';
import { size, space } from '@/theme';

const styles = StyleSheet.create({
  // The row is as tall as a thumb needs, but takes only a line's room, so it lies over its neighbours.
  row: { marginVertical: -space.md, paddingVertical: space.md, zIndex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.hair,
    minHeight: size.target,
    marginVertical: -space.md,
    paddingVertical: space.md,
  },
});

export interface Fold {
  label: string;
  isOpen: boolean;
  onToggle(): void;
}

/** A card's title, with the way to open whatever the card has folded away. */
export function TitleRow({ fold, children }: { fold?: Fold; children: ReactNode }) {
  return (
    <View style={[layout.wrap, layout.spread, styles.row]}>
      {children}
      {fold && (
        <Touchable aria-expanded={fold.isOpen} onPress={fold.onToggle} style={styles.toggle}>
          <Text kind="smallStrong" tone="accent">
            {fold.label}
          </Text>
          <Icon name={fold.isOpen ? 'up' : 'down'} tone="accent" size={size.iconSmall} />
        </Touchable>
      )}
    </View>
  );
}
