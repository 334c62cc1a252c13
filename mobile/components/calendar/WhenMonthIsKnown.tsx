import { monthRange } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GapMessage } from '@/components/schedule/GapMessage';
import { Text, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { rangesLabel } from '@/lib/format';
import { daysOfMonth, uncoveredIn } from '@/lib/roster';

interface Props {
  month: string;
  children: ReactNode;
  /** Shown even if the month holds no days. */
  footer?: ReactNode;
}

/** Shows a month's figures, or why it has none. Zeros would read as a month off. */
export function WhenMonthIsKnown({ month, children, footer }: Props) {
  const { t } = useTranslation();
  const roster = useRoster();
  const range = monthRange(month);
  const gaps = uncoveredIn(roster, range);
  if (gaps.some(({ kind }) => kind === 'loading')) return null;
  if (gaps.some(({ kind }) => kind === 'notDownloaded')) return <GapMessage kind="notDownloaded" {...range} />;
  if (gaps.some(({ from, to }) => from === range.from && to === range.to)) {
    return <GapMessage kind="unpublished" {...range} />;
  }
  return (
    <View style={layout.tightStack}>
      {gaps.length > 0 && (
        <Text kind="smallStrong" tone="muted" style={layout.centered}>
          {t('gap.partlyUnpublished', { ranges: rangesLabel(t, gaps, range.from) })}
        </Text>
      )}
      {daysOfMonth(roster, month)?.length ? children : <GapMessage kind="noDuties" {...range} />}
      {footer}
    </View>
  );
}
