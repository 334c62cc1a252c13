import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Text, Touchable, layout } from '@/components/ui';
import { useMotion } from '@/hooks/useMotion';
import { useText } from '@/hooks/useText';
import { useRoster } from '@/stores/roster';
import { selectPending } from '@/stores/rosterViews';
import { useTabBar } from '@/stores/tabBar';
import { corner, depth, size, space, themedSheet } from '@/theme';

const TABS = [
  ['index', 'schedule', 'schedule'],
  ['changes', 'changes', 'change'],
  ['notices', 'notices', 'notices'],
  ['chat', 'chat', 'chat'],
] as const;

/** As small as it can go while each tab stays a 44 px target. */
const SHRUNK_SCALE = 0.85;
const IS_BLURRED = Platform.OS === 'ios';

const useSheet = themedSheet((palette) => ({
  anchor: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    minHeight: size.tabBar,
    padding: space.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: IS_BLURRED ? undefined : palette.card,
    boxShadow: depth.floating,
    transformOrigin: 'bottom',
  },
  blur: { borderRadius: corner.pill, overflow: 'hidden', backgroundColor: palette.frosted },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair, borderRadius: corner.pill },
  current: { backgroundColor: palette.accent.tint },
  badge: { position: 'absolute', top: space.hair, left: '56%' },
}));

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const t = useText();
  const sheet = useSheet();
  const { bottom } = useSafeAreaInsets();
  const shrunk = useTabBar((bar) => bar.shrunk);
  const counts = {
    schedule: 0,
    changes: useRoster((roster) => selectPending(roster).length),
    notices: 0,
    chat: useTabBar((bar) => bar.unreadMessages),
  };
  const [scale, scaleTo] = useMotion(1);
  useEffect(() => scaleTo(shrunk ? SHRUNK_SCALE : 1), [shrunk, scaleTo]);
  useEffect(() => useTabBar.setState({ shrunk: false }), [state.index]);

  return (
    <View role="navigation" style={[sheet.anchor, { bottom: bottom + space.md }]}>
      <Animated.View role="tablist" style={[layout.column, sheet.bar, { transform: [{ scale }] }]}>
        {IS_BLURRED && <BlurView intensity={60} style={[StyleSheet.absoluteFill, sheet.blur]} />}
        {TABS.map(([route, name, icon]) => {
          const current = state.routes[state.index]?.name === route;
          const tone = current ? 'accent' : 'muted';
          const [label, count] = [t(`tabs.${name}`), counts[name]];
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              aria-label={count ? t('tabs.withCount', { label, value: count }) : label}
              onPress={() => navigation.navigate(route)}
              style={[sheet.tab, current && sheet.current]}
            >
              <Icon name={icon} tone={tone} size={size.iconLarge} />
              <Text kind="tiny" tone={tone} maxScale={1.2}>
                {label}
              </Text>
              <View style={sheet.badge}>
                <CountBadge count={count} testID={`badge-${name}`} />
              </View>
            </Touchable>
          );
        })}
      </Animated.View>
    </View>
  );
}
