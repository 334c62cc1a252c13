import { ZONE_MODES } from '@crewsched/core';
import { Segmented } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { usePreferences, useZoneMode } from '@/stores/preferences';

export function ZoneSelector() {
  const t = useText();
  return (
    <Segmented
      label={t('time.zone')}
      options={ZONE_MODES}
      labelOf={String}
      value={useZoneMode()}
      onChange={(timeZoneMode) => usePreferences.setState({ timeZoneMode })}
    />
  );
}
