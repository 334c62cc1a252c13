// Android's notification channels. iOS has none.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Android shows its permission prompt only once a channel exists. Opening one again renames it. */
export async function openChannel(id: string, channel: Notifications.NotificationChannelInput): Promise<void> {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(id, channel);
}

async function isMuted(channelId: string) {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const canNotify = async (channelId: string) =>
  (await Notifications.getPermissionsAsync()).granted && !(await isMuted(channelId));
