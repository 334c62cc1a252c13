import type { ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import type { Ending } from '@/stores/attempts';
import { space } from '@/theme';

// With the usual padding it would not fit beside "Ask staff" on a small phone.
const styles = StyleSheet.create({ button: { paddingHorizontal: space.sm } });

/** Where to go from a change that can no longer be approved. */
export function OnwardButton({ change, ending }: { change: ScheduleChange; ending: Ending }) {
  const { t } = useTranslation();
  const onward =
    ending.kind === 'replaced'
      ? { label: t('changes.viewNewer'), onPress: () => router.replace(routes.change(ending.newerId)) }
      : ending.kind === 'superseded'
        ? { label: t('approval.viewChanges'), onPress: () => router.dismissTo(routes.changes) }
        : { label: t('changes.viewSchedule'), onPress: () => router.dismissTo(routes.scheduleAt(change.fromDate)) };
  return <Button {...onward} style={[layout.grow, styles.button]} />;
}
