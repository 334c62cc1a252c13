import { useWindowDimensions } from 'react-native';
import { useShowOverlay } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { useZoneMode } from '@/stores/preferences';
import { CELL_TEXT_SCALE, size, space, textScale, typeScale } from '@/theme';
import { DateSheet } from './DateSheet';
import { DayCell } from './DayCell';
import { GRID_GUTTER, MonthWeeks } from './MonthWeeks';

export function MonthGrid({ month }: { month: string }) {
  const today = usePresent((present) => present.today);
  const showOverlay = useShowOverlay();
  const openDate = (date: string) => showOverlay((close) => <DateSheet date={date} onClose={close} />);
  const cellWidth = (Math.min(useWindowDimensions().width, size.column) - 2 * GRID_GUTTER) / 7 - space.xs;
  const roomEms = cellWidth / (typeScale.tiny.fontSize * Math.min(textScale, CELL_TEXT_SCALE));
  const mode = useZoneMode();
  const cellFor = (date: string) => (
    <DayCell date={date} mode={mode} isToday={date === today} roomEms={roomEms} onPress={openDate} />
  );
  return <MonthWeeks month={month} cellFor={cellFor} />;
}
