// The parts that every row of a comparison is made of.
import type { JobRow, Side, Sides } from '@crewsched/core';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui';
import { unbroken } from '@/lib/unbroken';
import { corner, space, themedStyles, useTints, type ToneName } from '@/theme';

export type Verdict = JobRow['kind'];

export const VERDICT_TONES = {
  same: 'plain',
  changed: 'warning',
  added: 'accent',
  removed: 'danger',
  moved: 'info',
} as const satisfies Record<Verdict, ToneName>;

/** Of a row that has changed, only the new side is tinted, since that is the one to act on. */
export const toneOf = (verdict: Verdict, side: Side) =>
  VERDICT_TONES[verdict === 'changed' && side === 'before' ? 'same' : verdict];

/** For a row that is not a job, from which sides have anything in it. */
export const verdictOf = (differs: boolean, has: Sides<boolean>): Verdict =>
  !differs ? 'same' : !has.before ? 'added' : !has.after ? 'removed' : 'changed';

/** Old values are struck through and new ones underlined, so that colour is never the only sign. */
export const marks = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
  after: { textDecorationLine: 'underline' },
});

const useStyles = themedStyles((palette) => ({
  pair: { flexDirection: 'row', gap: space.xs },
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

const CellTone = createContext<ToneName | undefined>(undefined);

/** One row across both columns, so that the two sides always line up. */
export function Pair({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} style={useStyles().pair}>
      {children}
    </View>
  );
}

interface CellProps {
  /** With none, the cell is the outline of something that this side lacks. */
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Cell({ tone, style, children }: CellProps) {
  const styles = useStyles();
  const tints = useTints();
  return (
    <View style={[styles.cell, tone ? tints[tone] : styles.empty, style]}>
      <CellTone value={tone}>{children}</CellTone>
    </View>
  );
}

export function Value({ side, differs, children }: { side: Side; differs: boolean; children: ReactNode }) {
  const tone = use(CellTone);
  if (!differs) return children;
  // All of an added cell is new, as the blank beside it shows.
  const isMarked = tone !== VERDICT_TONES.added;
  const markTone = tone && tone !== VERDICT_TONES.same ? tone : 'muted';
  return (
    <Text
      kind="inherit"
      testID={`${side}-value`}
      tone={isMarked ? markTone : undefined}
      style={isMarked && marks[side]}
    >
      {children}
    </Text>
  );
}

export function CellText({ side, differs, text }: { side: Side; differs: boolean; text: string }) {
  const { t } = useTranslation();
  return (
    <Text
      kind={differs && side === 'after' ? 'smallStrong' : 'small'}
      accessibilityLabel={`${t(`compare.${side}`)}: ${text}`}
    >
      <Value side={side} differs={differs}>
        {unbroken(text)}
      </Value>
    </Text>
  );
}
