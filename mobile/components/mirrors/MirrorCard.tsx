import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Text } from '@/components/ui';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreferences, type MirrorName } from '@/stores/preferences';

export function MirrorCard({ name, children }: { name: MirrorName; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card testID={`settings-${name}`}>
      <SectionTitle>{t(`${name}.title`)}</SectionTitle>
      <SwitchRow
        label={t(`${name}.switch`)}
        value={usePreferences((preferences) => preferences[name])}
        onChange={(isOn) => usePreferences.setState({ [name]: isOn })}
      />
      <Text kind="small" tone="muted">
        {t(`${name}.hint`)}
      </Text>
      {children}
    </Card>
  );
}
