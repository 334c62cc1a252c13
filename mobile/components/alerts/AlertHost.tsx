import { kindOfAlert } from '@crewsched/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OverlayNewsContext, layout } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useIsCovered } from '@/stores/overlays';
import { space } from '@/theme';
import { AlertBanner } from './AlertBanner';

/** The rest wait their turn. */
const MOST_OVER_A_SCREEN = 2;

const styles = StyleSheet.create({
  overScreen: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  inOverlay: { paddingHorizontal: space.sm },
});

function Banners({ most, onOpen }: { most: number; onOpen?(): void }) {
  const banners = useStore(useSession().alerts, (alerts) => alerts.banners);
  return banners.slice(0, most).map((alert) => <AlertBanner key={kindOfAlert(alert)} alert={alert} onOpen={onOpen} />);
}

function OverScreen() {
  const { top } = useSafeAreaInsets();
  return (
    <View role="log" style={[styles.overScreen, { top: top + space.sm }]}>
      <Banners most={useIsCovered() ? 0 : MOST_OVER_A_SCREEN} />
    </View>
  );
}

const inOverlay = (closeOverlay: () => void) => (
  <View role="log" style={[layout.column, styles.inOverlay]}>
    <Banners most={1} onOpen={closeOverlay} />
  </View>
);

/** Shows alerts over any screen. Nothing can be drawn over a sheet or a viewer, so the one in front shows them itself. */
export const AlertHost = ({ children }: { children: ReactNode }) => (
  <OverlayNewsContext value={inOverlay}>
    {children}
    <OverScreen />
  </OverlayNewsContext>
);
