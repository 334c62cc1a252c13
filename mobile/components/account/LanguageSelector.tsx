import { Segmented } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { usePreferences } from '@/stores/preferences';

const CHOICES = ['system', 'en', 'ja'] as const;

export function LanguageSelector() {
  const t = useText();
  return (
    <Segmented
      label={t('settings.language')}
      options={CHOICES}
      labelOf={(choice) => t(`language.${choice}`)}
      value={usePreferences((preferences) => preferences.language)}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
