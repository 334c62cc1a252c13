import type { ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { useSyncFailure } from '@/hooks/useSync';
import { ChangeSpotlight } from './ChangeSpotlight';
import { Comparison, isLong } from './Comparison';
import { leadInOf, rowsOf } from './dateRows';
import { fitFirstScreen } from './firstScreen';
import { ReasonsCard } from './ReasonsCard';
import { isVoid } from './standing';
import { useHourImpacts, useReview } from './useChange';
import { useNextCallText } from './useNextCallText';
import { useSinceRead } from './useSinceRead';
import { useStampText } from './useStampText';

/** What a change means, how it came about, and its days side by side. */
export function ChangeReview({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const stamp = useStampText();
  const { dates, summary, reader } = useReview(change, useHourImpacts(change));
  const since = useSinceRead(change, summary);
  const nextCall = useNextCallText(change, summary.lead);
  const has = { banner: useSyncFailure() !== null, stepper: isLong(dates), deadline: change.respondBy !== null };
  const { reasons } = change;
  const firstDay = dates.find(({ differs }) => differs);
  const { rows, jobs } = leadInOf(firstDay ? rowsOf(firstDay, reader.context) : []);
  const shown = fitFirstScreen(
    t,
    {
      summary: isVoid(change) ? { ...summary, neverFolded: [], foldable: [] } : summary,
      leadIn: { rows, canFold: jobs.length > 0 },
      ...{ reader, nextCall, since, reasons, stamp, has },
    },
    { width, height, barsHeight: top + bottom },
  );
  return (
    <Comparison change={change} days={dates} leadInFoldedOn={shown.foldsLeadIn ? firstDay?.date : undefined}>
      <SyncBanners />
      <ChangeSpotlight {...{ change, summary, reader, nextCall }} shown={shown.summaryLines} />
      <ReasonsCard change={change} since={since} shown={shown} />
    </Comparison>
  );
}
