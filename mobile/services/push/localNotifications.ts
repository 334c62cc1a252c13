// What the app's own notifications carry, where a push carries `{type, targetId}`.
import type { Href } from 'expo-router';

export type LocalData = {
  /** The screen that a tap opens. */
  route: Href;
  /** When a reminder is to come, by the true time. No other notification has it. */
  dueMs?: number;
};

export const localDataOf = (data: unknown): Partial<LocalData> => Object(data);
