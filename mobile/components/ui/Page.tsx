import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { routes } from '@/constants/routes';
import { PINNED_TEXT_SCALE, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { FormScroll } from './keyboard';
import { layout } from './layout';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';
import { ToldFailures } from './toldFailures';

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { paddingVertical: space.sm, paddingHorizontal: space.lg, rowGap: space.sm },
  tabHeader: { paddingTop: space.sm, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingTop: space.md },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xs,
    marginLeft: 'auto',
  },
}));

/** The ground of every screen: clear of the status bar, and no wider than reads well on a tablet. */
export function Page({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[useStyles().page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[layout.fill, layout.column]}>
        <ToldFailures>
          <OverlayHost>{children}</OverlayHost>
        </ToldFailures>
      </View>
    </View>
  );
}

interface PageScrollProps extends ScrollViewProps {
  /** Keeps the field being typed in clear of the keyboard. */
  form?: boolean;
}

export function PageScroll({ form = false, contentContainerStyle, ...rest }: PageScrollProps) {
  const Scroll = form ? FormScroll : ScrollView;
  const { bottom } = useSafeAreaInsets();
  return (
    <Scroll
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.gutter, layout.stack, { paddingBottom: bottom + space.xl }, contentContainerStyle]}
      {...rest}
    />
  );
}

/** A screen's main actions, kept in view under its content. */
export function PageFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[layout.gutter, useStyles().footer, { paddingBottom: bottom + space.md }]}>{children}</View>;
}

interface BackHeaderProps {
  title: string;
  /** Where Back leads when the screen was opened by a link or a notification. */
  parent: Href;
  /** For a title that may be long. The tools then stay beside it. */
  titleLines?: number;
  children?: ReactNode;
}

export function BackHeader({ title, parent, titleLines, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace(parent));
  return (
    <View style={[layout.wrap, styles.header]}>
      <View style={[layout.row, titleLines ? layout.fill : layout.grow]}>
        <IconButton icon="back" label={t('common.back')} onPress={goBack} />
        <Text kind="heading" role="heading" numberOfLines={titleLines} maxScale={PINNED_TEXT_SCALE}>
          {title}
        </Text>
      </View>
      <View style={styles.tools}>{children}</View>
    </View>
  );
}

export function TabHeader({ title, children }: { title: ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.wrap, styles.tabHeader]}>
      {typeof title === 'string' ? (
        <Text kind="title" role="heading" maxScale={PINNED_TEXT_SCALE}>
          {title}
        </Text>
      ) : (
        title
      )}
      <View style={styles.tools}>
        {children}
        <IconButton icon="account" label={t('settings.title')} onPress={() => router.push(routes.settings)} />
      </View>
    </View>
  );
}

export const SectionTitle = ({ children }: { children: string }) => (
  <Text kind="subheading" role="heading" aria-level={2}>
    {children}
  </Text>
);
