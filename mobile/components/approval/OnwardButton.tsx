import type { ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import type { Ending } from '@/stores/attempts';

/** Where to go from a change that can no longer be approved. */
export function OnwardButton({ change, ending }: { change: ScheduleChange; ending: Ending }) {
  const { t } = useTranslation();
  const onward =
    ending.kind === 'replaced'
      ? { label: t('changes.viewNewer'), onPress: () => router.replace(routes.change(ending.newerId)) }
      : ending.kind === 'superseded'
        ? { label: t('approval.viewChanges'), onPress: () => router.dismissTo(routes.changes) }
        : { label: t('changes.viewSchedule'), onPress: () => router.dismissTo(routes.scheduleAt(change.fromDate)) };
  return <Button {...onward} style={layout.grow} />;
}
