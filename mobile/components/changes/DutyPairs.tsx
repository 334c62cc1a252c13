import {
  SIDES,
  onBothSides,
  staysDiffer,
  type DateComparison,
  type DayField,
  type DutyComparison,
  type RosterContext,
  type Side,
  type ZoneMode,
} from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeChip } from '@/components/schedule/CodeChip';
import { Text, layout } from '@/components/ui';
import { fullDate } from '@/lib/format';
import { stayLabel } from '@/lib/stepText';
import { Cell, CellText, Pair, marks } from './cells';
import { FIELD_TEXT, type TextField } from './fieldText';
import { JobPair } from './JobPair';

interface Props extends Pick<DateComparison, 'date' | 'facts'> {
  duty: DutyComparison;
  mode: ZoneMode;
  context: RosterContext;
  /** What goes under the code of a free day. */
  idleLines(side: Side): ReactNode;
  /** What stands for a side that has no day at all on the date. */
  blankCell(side: Side): ReactNode;
}

/** How many rows stand above a pick-up or report, since standby or a taxi can come first. */
const rowsBefore = ({ rows, ...days }: DutyComparison, field: 'pickupUtc' | 'reportUtc') =>
  1 +
  rows.findLastIndex((row) =>
    SIDES.some(
      (side) => row[side] && row[side].day === days[side] && row[side].startMs < Date.parse(row[side].day[field] ?? ''),
    ),
  );

export function DutyPairs({ date, duty, facts, mode, context, idleLines, blankCell }: Props) {
  const { t } = useTranslation();
  const differs = (field: DayField) => duty.fields.includes(field);

  const linesOf = (side: Side, fields: TextField[]) =>
    fields.flatMap((field) => {
      const day = duty[side];
      const text = day && FIELD_TEXT[field](t, day, mode, side === 'after' ? duty.before : undefined);
      return text ? <CellText key={field} side={side} differs={differs(field)} text={text} /> : [];
    });

  function pairOf(key: string, isAltered: boolean, content: (side: Side) => ReactNode[]) {
    const cells = onBothSides(content);
    if (SIDES.every((side) => cells[side].length === 0)) return null;
    return (
      <Pair key={key}>
        {SIDES.map((side) => (
          <Cell key={side} tone={cells[side].length === 0 ? undefined : isAltered ? 'warning' : 'muted'}>
            {cells[side]}
          </Cell>
        ))}
      </Pair>
    );
  }
  const fieldPair = (fields: TextField[]) =>
    pairOf(fields.join(), fields.some(differs), (side) => linesOf(side, fields));
  const callsAbove = (row: number) =>
    (['pickupUtc', 'reportUtc'] as const).filter((field) => rowsBefore(duty, field) === row);

  function headCell(side: Side) {
    const day = duty[side];
    const moved = side === 'before' ? duty.movedFrom : duty.movedTo;
    if (!day && moved && duty.rows.length === 0) {
      return (
        <Cell key={side}>
          <Text kind="small" tone="info">
            {t(side === 'before' ? 'compare.movedFrom' : 'compare.movedTo', { date: fullDate(t, moved) })}
          </Text>
        </Cell>
      );
    }
    if (!day) return blankCell(side) || <Cell key={side} />;
    return (
      <Cell key={side} tone={differs('dutyCode') || callsAbove(0).some(differs) ? 'warning' : 'muted'}>
        <View style={layout.wrap}>
          <CodeChip kind="DUTY" code={day.dutyCode} textStyle={differs('dutyCode') ? marks[side] : undefined} />
          <View style={layout.shrink}>{linesOf(side, callsAbove(0))}</View>
        </View>
        {idleLines(side)}
      </Cell>
    );
  }

  const stays = onBothSides((side) => facts[side]?.duties?.[duty[side]?.id ?? '']?.stayAfter);
  const staysAlter = staysDiffer(stays.before, stays.after, context);
  const stayLines = (side: Side) => [
    ...(stays[side]
      ? [<CellText key="city" side={side} differs={staysAlter} text={stayLabel(t, stays[side], context)} />]
      : []),
    ...linesOf(side, differs('stay') ? ['stay'] : []),
  ];

  return (
    <View style={layout.tightStack}>
      <Pair>{SIDES.map(headCell)}</Pair>
      {duty.rows.flatMap((row, index) => [
        <JobPair key={index} row={row} duty={duty} date={date} mode={mode} />,
        fieldPair(callsAbove(index + 1)),
      ])}
      {fieldPair(['releaseUtc', ...(['passportRequired', 'mealProvided', 'tripId'] as const).filter(differs)])}
      {pairOf('stay', staysAlter || differs('stay'), stayLines)}
      {fieldPair(['note'])}
    </View>
  );
}
