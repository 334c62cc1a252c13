import { View } from 'react-native';
import { MonthView } from '@/components/calendar/MonthView';
import { Page, layout } from '@/components/ui';
import { useMonthsAround } from '@/hooks/useMonthsAround';
import { useSchedulePlace } from '@/hooks/useSchedulePlace';
import { useRoster } from '@/stores/roster';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleList } from './ScheduleList';

export function ScheduleScreen() {
  const { view, jump, month, setMonth, showDate } = useSchedulePlace();
  // The list starts again when its first date changes, since every row then has a new index.
  const publishedFrom = useRoster((state) => state.me?.data.publishedFrom);
  useMonthsAround(month);
  return (
    <Page>
      <ScheduleHeader month={month} onShowDate={showDate} />
      <View style={layout.fill}>
        {view === 'LIST' ? (
          <ScheduleList key={`${jump.count} ${publishedFrom}`} openAt={jump.date} onMonthInView={setMonth} />
        ) : (
          <MonthView month={month} onMonth={setMonth} />
        )}
      </View>
    </Page>
  );
}
