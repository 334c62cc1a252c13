import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { logError } from '@/lib/logError';

const PATTERNS = {
  choice: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function vibrateFor(event: keyof typeof PATTERNS): void {
  PATTERNS[event]().catch(logError);
}
