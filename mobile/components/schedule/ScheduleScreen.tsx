import { View } from 'react-native';
import { MonthView } from '@/components/calendar/MonthView';
import { Page, layout } from '@/components/ui';
import { useMonthsAround } from '@/hooks/useRoster';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleList } from './ScheduleList';
import { useSchedulePlace } from './useSchedulePlace';

export function ScheduleScreen() {
  const { view, jump, month, setMonth, showDate } = useSchedulePlace();
  useMonthsAround(month);
  return (
    <Page>
      <ScheduleHeader month={month} onShowDate={showDate} />
      <View style={layout.fill}>
        {view === 'LIST' ? (
          <ScheduleList key={jump.count} openAt={jump.date} onMonthInView={setMonth} />
        ) : (
          <MonthView month={month} onMonth={setMonth} />
        )}
      </View>
    </Page>
  );
}
