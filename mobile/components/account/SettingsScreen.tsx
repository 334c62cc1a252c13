import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertSettings } from '@/components/alerts/AlertSettings';
import { MirrorSettings } from '@/components/mirrors/MirrorSettings';
import { ZoneSelector } from '@/components/schedule/ZoneSelector';
import { BackHeader, Button, Card, Page, PageScroll, SectionTitle, Sheet, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useRoster } from '@/hooks/useRoster';
import { signOut } from '@/services/session/account';
import { useZoneMode } from '@/stores/preferences';
import { AppearanceSelector } from './AppearanceSelector';
import { IdentityCard } from './IdentityCard';
import { LanguageSelector } from './LanguageSelector';

export function SettingsScreen() {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const { me } = useRoster();
  const [confirming, setConfirming] = useState(false);
  return (
    <Page>
      <BackHeader title={t('settings.title')} parent={routes.schedule} />
      <PageScroll>
        {me && <IdentityCard person={me} />}
        <Card>
          <SectionTitle>{t('settings.defaultZone')}</SectionTitle>
          <ZoneSelector />
          <Text kind="small" tone="muted">
            {t(`settings.zone${mode}`)}
          </Text>
        </Card>
        <AlertSettings />
        <MirrorSettings />
        <Card>
          <SectionTitle>{t('settings.appearance')}</SectionTitle>
          <AppearanceSelector />
        </Card>
        <Card>
          <SectionTitle>{t('settings.language')}</SectionTitle>
          <LanguageSelector />
        </Card>
        <Button kind="secondary" label={t('settings.signOut')} onPress={() => setConfirming(true)} />
      </PageScroll>
      {confirming && (
        <Sheet title={t('settings.leaveTitle')} onClose={() => setConfirming(false)}>
          <Text>{t('settings.leaveWarning')}</Text>
          <View style={[layout.wrap, layout.stack]}>
            <Button
              kind="secondary"
              label={t('common.cancel')}
              onPress={() => setConfirming(false)}
              style={layout.grow}
            />
            <Button label={t('settings.signOut')} onPress={() => void signOut()} style={layout.grow} />
          </View>
        </Sheet>
      )}
    </Page>
  );
}
