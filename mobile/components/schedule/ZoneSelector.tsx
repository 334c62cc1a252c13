import { ZONE_MODES } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { usePreferences, useZoneMode } from '@/stores/preferences';

export function ZoneSelector() {
  const { t } = useTranslation();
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
