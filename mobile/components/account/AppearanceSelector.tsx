import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { chooseAppearance, usePreferences } from '@/stores/preferences';

const CHOICES = ['system', 'light', 'dark'] as const;

export function AppearanceSelector() {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('settings.appearance')}
      options={CHOICES}
      labelOf={(choice) => t(`appearance.${choice}`)}
      value={usePreferences((preferences) => preferences.appearance)}
      onChange={chooseAppearance}
    />
  );
}
