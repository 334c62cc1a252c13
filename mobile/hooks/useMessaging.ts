import { useEffect } from 'react';
import { openAlert, startBanners } from '@/services/alerts';
import { startChatSync } from '@/services/chat/sync';
import { deviceFiles } from '@/services/files/deviceFiles';
import { startNoticeSync } from '@/services/notices';
import { pushGateway } from '@/services/push/gateway';
import { startPushRegistration } from '@/services/push/registration';
import { useUnreadCount } from '@/stores/chat';
import { useAccount } from '@/stores/session';
import { useTabBar } from '@/stores/tabBar';

/** Runs chat, notices and push while a session lasts, and leaves nothing of them on the phone when there is none. */
export function useMessaging() {
  const session = useAccount((account) => account.session);
  useEffect(() => {
    // At a signed-out launch too: the session may have ended offline, or before this code had loaded.
    if (!session) return void Promise.allSettled([deviceFiles.clear(), pushGateway.unregister()]);
    const stops = [
      startChatSync(session.userId),
      startNoticeSync(),
      startBanners(),
      startPushRegistration(),
      pushGateway.onTap(openAlert),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session]);

  const unreadMessages = useUnreadCount();
  useEffect(() => useTabBar.setState({ unreadMessages }), [unreadMessages]);
}
