// The parts that every row of a comparison is made of.
import type { Side } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { corner, space, themedStyles, useTints, type ToneName } from '@/theme';

/** Old values are struck through and new ones underlined, so that colour is never the only sign. */
export const marks = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
  after: { textDecorationLine: 'underline' },
});

const useStyles = themedStyles((palette) => ({
  pair: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    minHeight: space.xxl,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  empty: { borderColor: palette.line, borderStyle: 'dashed' },
}));

/** One row across both columns, so that the two sides always line up. */
export function Pair({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} style={useStyles().pair}>
      {children}
    </View>
  );
}

/** With no tone, the cell is the outline of something that this side lacks. */
export function Cell({ tone, children }: { tone?: ToneName; children?: ReactNode }) {
  const styles = useStyles();
  const tints = useTints();
  return <View style={[styles.cell, tone ? tints[tone] : styles.empty]}>{children}</View>;
}

export function Value({ side, differs, children }: { side: Side; differs: boolean; children: string }) {
  if (!differs) return children;
  return (
    <Text kind="inherit" testID={`${side}-value`} tone={side === 'after' ? 'warning' : 'muted'} style={marks[side]}>
      {children}
    </Text>
  );
}

export function CellText({ side, differs, text }: { side: Side; differs: boolean; text: string }) {
  const { t } = useTranslation();
  return (
    <Text kind={differs ? 'smallStrong' : 'small'} accessibilityLabel={`${t(`compare.${side}`)}: ${text}`}>
      <Value side={side} differs={differs}>
        {text}
      </Value>
    </Text>
  );
}
