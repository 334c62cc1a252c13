import { View } from 'react-native';
import { MonthView } from '@/components/calendar/MonthView';
import { Page, layout } from '@/components/ui';
import { useMonthsAround } from '@/hooks/useRoster';
import { Headlines } from './Headlines';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleList } from './ScheduleList';
import { useSchedulePlace } from './useSchedulePlace';

export function ScheduleScreen() {
  const { view, jump, month, setMonth, showDate } = useSchedulePlace();
  useMonthsAround(month);
  // A month needs all of a small screen, so these scroll away with the calendar. The list has no top to put them at.
  const headlines = <Headlines onShowDate={showDate} />;
  return (
    <Page>
      <ScheduleHeader month={month} onShowDate={showDate}>
        {view === 'LIST' && headlines}
      </ScheduleHeader>
      <View style={layout.fill}>
        {view === 'LIST' ? (
          <ScheduleList key={jump.count} openAt={jump.date} onMonthInView={setMonth} />
        ) : (
          <MonthView month={month} onMonth={setMonth}>
            {headlines}
          </MonthView>
        )}
      </View>
    </Page>
  );
}
