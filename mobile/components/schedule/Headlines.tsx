import { StyleSheet, View } from 'react-native';
import { DateSheet } from '@/components/calendar/DateSheet';
import { NextPanel } from '@/components/panel/NextPanel';
import { useShowOverlay } from '@/components/ui';
import { usePreferences } from '@/stores/preferences';
import { space } from '@/theme';
import { UpdatesBanner } from './UpdatesBanner';

const styles = StyleSheet.create({ headlines: { gap: space.sm } });

/** What comes next, and what staff have updated. Each leads to its date. */
export function Headlines({ onShowDate }: { onShowDate(date: string): void }) {
  const showOverlay = useShowOverlay();
  const view = usePreferences((preferences) => preferences.view);
  function openDate(date: string) {
    onShowDate(date);
    if (view === 'CALENDAR') showOverlay((close) => <DateSheet date={date} onClose={close} />);
  }
  return (
    <View style={styles.headlines}>
      <NextPanel onOpenDate={openDate} />
      <UpdatesBanner onShowDate={openDate} />
    </View>
  );
}
