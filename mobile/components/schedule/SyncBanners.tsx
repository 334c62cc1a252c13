import { MINUTE_MS } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DoubtsBanner } from '@/components/recovery/DoubtsBanner';
import { PasswordBanner } from '@/components/recovery/PasswordBanner';
import { Banner } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useNeedsPassword } from '@/hooks/useRecovery';
import { useSession } from '@/hooks/useSession';
import { useSyncError, useSyncFailure } from '@/hooks/useSync';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import { failureText, hasStatus } from '@/lib/apiError';
import { joinFacts, waitLabel } from '@/lib/format';
import { isLargeSkew, useIsClockInDoubt } from '@/stores/clock';
import { usePreferences } from '@/stores/preferences';

function ClockBanner() {
  const { t } = useTranslation();
  const isInDoubt = useIsClockInDoubt();
  const skewMs = usePreferences((preferences) => preferences.clockSkewMs);
  if (isInDoubt) return <Banner pinned urgent tone="warning" icon="time" text={t('sync.clockInDoubt')} />;
  if (!isLargeSkew(skewMs)) return null;
  const length = waitLabel(t, Math.round(Math.abs(skewMs) / MINUTE_MS));
  return (
    <Banner pinned tone="warning" icon="time" text={t(skewMs > 0 ? 'sync.clockSlow' : 'sync.clockFast', { length })} />
  );
}

/** Says so whenever what is on screen may be out of date. */
export function SyncBanners() {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  const error = useSyncError();
  const saveFailed = useStore(useSession().disk.status, (disk) => disk.saveFailed);
  const needsPassword = useNeedsPassword();
  const updated = useUpdatedLabel();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <>
      {needsPassword && <PasswordBanner />}
      {failure && !needsPassword && (
        <Banner
          pinned
          urgent
          tone="warning"
          icon="offline"
          text={joinFacts(
            [
              t(updated ? 'sync.lastUpdated' : 'sync.incomplete', { cause: t(`sync.${failure}`), time: updated }),
              hasStatus(error, 429) && failureText(t, error),
            ],
            '\n',
          )}
          actionLabel={t(refreshing ? 'common.loading' : 'common.retry')}
          onPress={onRefresh}
        />
      )}
      <DoubtsBanner />
      {saveFailed && <Banner pinned tone="danger" icon="warning" text={t('sync.saveFailed')} />}
      <ClockBanner />
    </>
  );
}
