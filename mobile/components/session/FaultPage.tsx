import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Page, PageScroll, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScheme } from '@/hooks/useScheme';
import { PaletteProvider, size, space } from '@/theme';

interface Props {
  title: string;
  hint: string;
  error: Error;
  /** The ways on. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: space.lg },
  card: { alignItems: 'flex-start' },
  // It may stand in for a tab, under the floating bar.
  cause: { marginBottom: size.tabBar },
});

/** It may stand in for the root layout, and so relies on nothing that the layout does. */
export function FaultPage({ title, hint, error, children }: Props) {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  useAnnouncement(title, { detail: hint });
  return (
    <PaletteProvider scheme={useScheme()}>
      <Page>
        <PageScroll contentContainerStyle={styles.content}>
          <Card role="alert" style={styles.card}>
            <IconTile icon="warning" tone="warning" />
            <Text kind="heading" role="heading">
              {title}
            </Text>
            <Text tone="muted">{hint}</Text>
          </Card>
          {children}
          <Text selectable style={styles.cause} kind="small" tone="muted">
            {t('fault.cause', { cause: error.message })}
          </Text>
        </PageScroll>
      </Page>
    </PaletteProvider>
  );
}
