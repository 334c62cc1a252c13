import { MINUTE_MS } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSession } from '@/hooks/useSession';
import { useSyncFailure } from '@/hooks/useSync';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import { waitLabel } from '@/lib/format';
import { usePreferences } from '@/stores/preferences';

const CLOCK_WARNING_MS = 5 * MINUTE_MS;

/** Says so whenever what is on screen may be out of date. */
export function SyncBanners() {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  const saveFailed = useStore(useSession().disk.status, (disk) => disk.saveFailed);
  const skewMs = usePreferences((preferences) => preferences.clockSkewMs);
  const updated = useUpdatedLabel();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <>
      {failure && (
        <Banner
          urgent
          tone="warning"
          icon="offline"
          text={t(updated ? 'sync.lastUpdated' : 'sync.incomplete', { cause: t(`sync.${failure}`), time: updated })}
          actionLabel={t(refreshing ? 'common.loading' : 'common.retry')}
          onPress={onRefresh}
        />
      )}
      {saveFailed && <Banner tone="danger" icon="warning" text={t('sync.saveFailed')} />}
      {Math.abs(skewMs) > CLOCK_WARNING_MS && (
        <Banner
          tone="warning"
          icon="time"
          text={t(skewMs > 0 ? 'sync.clockSlow' : 'sync.clockFast', {
            length: waitLabel(t, Math.round(Math.abs(skewMs) / MINUTE_MS)),
          })}
        />
      )}
    </>
  );
}
