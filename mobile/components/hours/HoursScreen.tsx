import { addMonths, isDate, monthOf, nearestIn, windowKey } from '@crewsched/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthArrows } from '@/components/calendar/MonthArrows';
import { selectSpan } from '@/components/schedule/rosterOutline';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { BackHeader, Page, PageScroll, Segmented } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useRoster } from '@/hooks/useRoster';
import { monthLabel } from '@/lib/format';
import { windowLabel } from '@/lib/hourText';
import { selectLimits, selectWindows } from '@/lib/hourViews';
import { useToday } from '@/stores/clock';
import type { HoursPlace } from './PeaksAhead';
import { RollingHours } from './RollingHours';
import { Statement } from './Statement';

export function HoursScreen() {
  const { t } = useTranslation();
  const roster = useRoster();
  const today = useToday();
  const asked = String(useLocalSearchParams().month);
  const [place, setPlace] = useState<HoursPlace>({ month: isDate(`${asked}-01`) ? asked : monthOf(today) });

  const span = selectSpan(roster, today);
  const month = monthOf(nearestIn(span, `${place.month}-01`));
  const windows = new Map(selectWindows(roster, today).map((option) => [windowKey(option), option]));
  const [shortest] = windows.values();
  const usual = selectLimits(roster).find(({ measure }) => measure === 'FLIGHT') ?? shortest;
  const window = windows.get(place.windowKey ?? '') ?? usual;
  return (
    <Page>
      <BackHeader title={t('hours.title')} parent={routes.schedule} />
      <PageScroll>
        <SyncBanners />
        <MonthArrows
          name={monthLabel(t, month)}
          isFirst={month === monthOf(span.from)}
          isLast={month === monthOf(span.to)}
          onTurn={(step) => setPlace({ ...place, month: addMonths(month, step) })}
        />
        {window && (
          <>
            <Segmented
              label={t('hours.window')}
              options={[...windows.keys()]}
              labelOf={(key) => windowLabel(t, windows.get(key) ?? window)}
              value={windowKey(window)}
              onChange={(key) => setPlace({ ...place, windowKey: key })}
            />
            <RollingHours month={month} window={window} onGoTo={setPlace} />
          </>
        )}
        <Statement month={month} />
      </PageScroll>
    </Page>
  );
}
