import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Spotlight } from '@/components/ui';
import { LinkedText } from '@/components/viewer/LinkedText';
import { space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: space.xs, gap: space.hair, alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: { maxWidth: '85%', gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  staff: { borderBottomLeftRadius: space.xs },
  own: { borderBottomRightRadius: space.xs },
  unconfirmed: { backgroundColor: palette.warning.tint, borderBottomRightRadius: space.xs },
  notSent: { backgroundColor: palette.danger.tint, borderBottomRightRadius: space.xs },
}));

interface Props {
  kind: 'staff' | 'own' | 'unconfirmed' | 'notSent';
  file: ReactNode;
  text: string | null | undefined;
  /** What goes under the bubble. */
  children: ReactNode;
}

export function Bubble({ kind, file, text, children }: Props) {
  const styles = useStyles();
  const Ground = kind === 'own' ? Spotlight : Card;
  return (
    <View testID="message" style={[styles.row, kind !== 'staff' && styles.ownRow]}>
      <Ground style={[styles.bubble, styles[kind]]}>
        {file}
        {text ? <LinkedText>{text}</LinkedText> : null}
      </Ground>
      {children}
    </View>
  );
}
