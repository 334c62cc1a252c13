import { StyleSheet } from 'react-native';
import { Spotlight, Text, layout } from '@/components/ui';
import { PINNED_TEXT_SCALE, corner, textScale } from '@/theme';

const styles = StyleSheet.create({ tile: { padding: 0, borderRadius: corner.input, alignSelf: 'flex-start' } });

/** Stands where a picture of a person would, unless large text needs the room. */
export function DeskInitial({ desk: [initial = ''] }: { desk: string }) {
  if (textScale > PINNED_TEXT_SCALE) return null;
  return (
    <Spotlight aria-hidden style={[layout.target, styles.tile]}>
      <Text kind="heading" tone="accent" maxScale={1}>
        {initial.toUpperCase()}
      </Text>
    </Spotlight>
  );
}
