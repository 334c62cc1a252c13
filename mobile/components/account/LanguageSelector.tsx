import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { chooseLanguage, usePreferences } from '@/stores/preferences';

const CHOICES = ['system', 'en', 'ja'] as const;

export function LanguageSelector() {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('settings.language')}
      options={CHOICES}
      labelOf={(choice) => t(`language.${choice}`)}
      value={usePreferences((preferences) => preferences.language)}
      onChange={chooseLanguage}
    />
  );
}
