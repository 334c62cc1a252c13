import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CountBadge, Icon, Text, Touchable, layout } from '@/components/ui';
import { useMotion } from '@/hooks/useMotion';
import { useRoster } from '@/hooks/useRoster';
import { useScheme } from '@/hooks/useScheme';
import { useSession } from '@/hooks/useSession';
import { useUnreadCounts } from '@/hooks/useUnread';
import { joinFacts } from '@/lib/format';
import { selectPending } from '@/lib/rosterViews';
import { standingOf, worstOf } from '@/lib/unsent';
import { vibrateFor } from '@/services/haptics';
import { useTabBar } from '@/stores/tabBar';
import { corner, depth, size, space, themedStyles } from '@/theme';

const TABS = [
  ['index', 'schedule', 'schedule'],
  ['changes', 'changes', 'change'],
  ['notices', 'notices', 'notices'],
  ['chat', 'chat', 'chat'],
] as const;

/** As small as it can go while each tab stays a 44 px target. */
const SHRUNK_SCALE = 0.85;
const IS_BLURRED = Platform.OS === 'ios';

const useStyles = themedStyles((palette) => ({
  anchor: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    minHeight: size.tabBar,
    padding: space.xs,
    // In the dark, no shadow parts it from a card beneath.
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.pill,
    backgroundColor: IS_BLURRED ? undefined : palette.card,
    boxShadow: depth.floating,
    transformOrigin: 'bottom',
  },
  blur: { borderRadius: corner.pill, overflow: 'hidden', backgroundColor: palette.frosted },
  // Each takes the width of its label first, so that the longest stays inside its pill.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    borderRadius: corner.pill,
  },
  current: { backgroundColor: palette.fill.tint },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: space.sm },
}));

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scheme = useScheme();
  const shrunk = useTabBar((bar) => bar.shrunk);
  const counts = { schedule: 0, changes: selectPending(useRoster()).length, ...useUnreadCounts() };
  const sendFailure = useStore(useSession().outbox.store, ({ unsent }) => {
    const worst = worstOf(unsent);
    return worst?.failure && standingOf(worst);
  });
  const [scale, scaleTo] = useMotion(1);
  useEffect(() => scaleTo(shrunk ? SHRUNK_SCALE : 1), [shrunk, scaleTo]);
  useEffect(() => useTabBar.setState({ shrunk: false }), [state.index]);

  return (
    <View role="navigation" style={[styles.anchor, { bottom: bottom + space.md }]}>
      <Animated.View role="tablist" style={[layout.column, styles.bar, { transform: [{ scale }] }]}>
        {IS_BLURRED && <BlurView tint={scheme} intensity={60} style={[StyleSheet.absoluteFill, styles.blur]} />}
        {TABS.map(([route, name, icon]) => {
          const current = state.routes[state.index]?.name === route;
          const tone = current ? 'fill' : 'muted';
          const label = t(`tabs.${name}`);
          const count = counts[name];
          const failure = name === 'chat' && sendFailure && t(`chat.${sendFailure}`);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              aria-label={joinFacts(
                [count ? t('tabs.withCount', { label, value: count }) : label, failure],
                t('common.comma'),
              )}
              onPress={() => {
                vibrateFor('choice');
                navigation.navigate(route);
              }}
              style={[styles.tab, current && styles.current]}
            >
              <Icon name={failure ? 'warning' : icon} tone={tone} />
              <Text kind="tiny" tone={tone} maxScale={1.2}>
                {label}
              </Text>
              <View style={styles.badge}>
                <CountBadge count={count || (failure ? '!' : 0)} testID={`badge-${name}`} />
              </View>
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
}
