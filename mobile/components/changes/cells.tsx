// The parts that every row of a comparison is made of.
import type { Side } from '@crewsched/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { corner, space, themedSheet, usePalette, type ToneName } from '@/theme';

/** Old values are struck through and new ones underlined, so that colour is never the only sign. */
export const marks = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
  after: { textDecorationLine: 'underline' },
});

const useSheet = themedSheet((palette) => ({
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
    <View testID={testID} style={useSheet().pair}>
      {children}
    </View>
  );
}

/** With no tone, the cell is the outline of something that this side lacks. */
export function Cell({ tone, children }: { tone?: ToneName; children?: ReactNode }) {
  const sheet = useSheet();
  const palette = usePalette();
  return <View style={[sheet.cell, tone ? { backgroundColor: palette[tone].tint } : sheet.empty]}>{children}</View>;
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
  return (
    <Text kind={differs ? 'smallStrong' : 'small'} accessibilityLabel={`${t(`compare.${side}`)}: ${text}`}>
      <Value side={side} differs={differs}>
        {text}
      </Value>
    </Text>
  );
}
