import { isRunningInExpoGo } from 'expo';
import { CalendarSettings } from './CalendarSettings';
import { ReminderSettings } from './ReminderSettings';

export function MirrorSettings() {
  return (
    <>
      <ReminderSettings />
      {/* Expo Go has no calendar module. */}
      {!isRunningInExpoGo() && <CalendarSettings />}
    </>
  );
}
