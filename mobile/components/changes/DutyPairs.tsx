// The rows of a duty that are not jobs: its code and calls, its other fields, and the stay that follows it.
import {
  SIDES,
  onBothSides,
  staysDiffer,
  stepOf,
  type DateComparison,
  type DutyComparison,
  type RosterContext,
  type Side,
  type Sides,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeChip } from '@/components/schedule/CodeChip';
import { Text, layout } from '@/components/ui';
import { idleStay, spillLabels } from '@/lib/dateText';
import { fullDate, joinFacts } from '@/lib/format';
import { stayLabel } from '@/lib/placeText';
import { space, textScale } from '@/theme';
import { Cell, CellText, Pair, marks, toneOf, verdictOf } from './cells';
import type { DateRow } from './dateRows';
import { FIELD_TEXT, isForeignClock, type TextField } from './fieldText';

export interface DateProps {
  day: DateComparison;
  mode: ZoneMode;
  context: RosterContext;
}

type RowProps<Kind> = DateProps & { row: Extract<DateRow, { kind: Kind }> };

/** With less room than this beside the code, at the usual text size, the calls move below it. */
const CALL_WIDTHS = { bare: 64, withZone: 104 };

const styles = StyleSheet.create({
  // The code's own target pads the cell.
  head: { paddingVertical: 0 },
  columns: { columnGap: space.xs + space.hair, marginHorizontal: -space.hair },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: CALL_WIDTHS.bare * textScale, paddingVertical: space.xs },
  linesWithZone: { flexBasis: CALL_WIDTHS.withZone * textScale },
});

const fieldLines = (t: TFunction, duty: DutyComparison, side: Side, fields: TextField[], mode: ZoneMode) =>
  fields.flatMap((field) => {
    const day = duty[side];
    const text = day && FIELD_TEXT[field](t, day, mode, duty);
    return text ? <CellText key={field} side={side} differs={duty.fields.includes(field)} text={text} /> : [];
  });

/** Where a side with no duty of its own leaves the person. */
function idleText(t: TFunction, { day: { date, facts }, mode, context }: DateProps, side: Side) {
  if (facts[side]?.duties) return undefined;
  const stays = onBothSides((each) => idleStay(facts[each]));
  const stay = stays[side];
  const { ending, beginning } = spillLabels(t, facts[side], mode, date);
  const text = joinFacts([ending, stay && stayLabel(t, stay, context), beginning], '\n');
  return text ? { text, differs: stay !== undefined && staysDiffer(stays.before, stays.after, context) } : undefined;
}

/** Stands for a side that has no day at all on the date. */
export function BlankCell({ side, ...props }: DateProps & { side: Side }) {
  const { t } = useTranslation();
  const idle = idleText(t, props, side);
  return idle ? (
    <Cell tone={toneOf(idle.differs ? 'changed' : 'same', side)}>
      <CellText side={side} {...idle} />
    </Cell>
  ) : (
    <Cell>
      <Text kind="small" tone="muted">
        {t('blank.ready')}
      </Text>
    </Cell>
  );
}

function HeadCell({ row: { duty, fields, differs }, side, ...props }: RowProps<'head'> & { side: Side }) {
  const { t } = useTranslation();
  const day = duty[side];
  const moved = side === 'before' ? duty.movedFrom : duty.movedTo;
  if (!day && moved && duty.rows.length === 0) {
    return (
      <Cell>
        <Text kind="small" tone="info">
          {t(side === 'before' ? 'compare.movedFrom' : 'compare.movedTo', { date: fullDate(t, moved) })}
        </Text>
      </Cell>
    );
  }
  if (!day) {
    const { duties } = props.day;
    return duty === duties[0] && duties.every((other) => !other[side]) ? (
      <BlankCell side={side} {...props} />
    ) : (
      <Cell />
    );
  }
  const idle = idleText(t, props, side);
  const call = stepOf(day, 'pickup') ?? stepOf(day, 'report');
  const namesZone = fields.length > 0 && call && isForeignClock(call, props.mode);
  const hasMoved = (duty.movedFrom ?? duty.movedTo) && !(duty.before && duty.after);
  const verdict = hasMoved
    ? 'moved'
    : verdictOf(
        differs,
        onBothSides((each) => duty[each] !== undefined),
      );
  return (
    <Cell tone={toneOf(verdict, side)} style={styles.head}>
      <View style={[layout.wrap, styles.columns]}>
        <CodeChip
          kind="DUTY"
          code={day.dutyCode}
          textStyle={duty.fields.includes('dutyCode') && verdict !== 'added' ? marks[side] : undefined}
        />
        <View style={[styles.lines, namesZone && styles.linesWithZone]}>
          {fieldLines(t, duty, side, fields, props.mode)}
          {idle && <CellText side={side} {...idle} />}
        </View>
      </View>
    </Cell>
  );
}

export const HeadPair = (props: RowProps<'head'>) => (
  <Pair>
    {SIDES.map((side) => (
      <HeadCell key={side} side={side} {...props} />
    ))}
  </Pair>
);

function LinesPair({ lines, differs }: { lines: Sides<ReactNode[]>; differs: boolean }) {
  const has = onBothSides((side) => lines[side].length > 0);
  return (
    <Pair>
      {SIDES.map((side) => (
        <Cell key={side} tone={has[side] ? toneOf(verdictOf(differs, has), side) : undefined}>
          {lines[side]}
        </Cell>
      ))}
    </Pair>
  );
}

export function FieldsPair({ row: { duty, fields, differs }, mode }: RowProps<'fields'>) {
  const { t } = useTranslation();
  return <LinesPair differs={differs} lines={onBothSides((side) => fieldLines(t, duty, side, fields, mode))} />;
}

export function StayPair({ row: { duty, stays, cityDiffers, differs }, mode, context }: RowProps<'stay'>) {
  const { t } = useTranslation();
  const lines = onBothSides((side) => [
    ...(stays[side]
      ? [<CellText key="city" side={side} differs={cityDiffers} text={stayLabel(t, stays[side], context)} />]
      : []),
    ...fieldLines(t, duty, side, duty.fields.includes('stay') ? ['stay'] : [], mode),
    ...(side === 'after' && stays.after && !stays.before
      ? [
          <Text key="verdict" kind="tiny" tone="accent">
            {t('compare.added')}
          </Text>,
        ]
      : []),
  ]);
  return <LinesPair differs={differs} lines={lines} />;
}
