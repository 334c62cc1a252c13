import { SIDES, type DateComparison } from '@crewsched/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, IconButton, Text, layout } from '@/components/ui';
import { joinFacts, rangeLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { space, themedStyles } from '@/theme';
import { Pair } from './cells';
import { DayPairs } from './DayPairs';
import { foldUnchanged, type ComparisonItem } from './folding';

/** Fewer differing days than this fit a screen or two, and need no stepper. */
const STEPPER_FROM = 3;

/** A week's change is drawn whole, so that find-in-page and screen readers reach all of it. */
const DRAWN_WHOLE = { days: 7, px: 2400 };

const useStyles = themedStyles((palette) => ({
  fold: { paddingBottom: space.lg },
  titles: { paddingVertical: space.sm, backgroundColor: palette.page },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, borderBottomWidth: 1, borderColor: palette.line },
  stepper: { borderTopWidth: 1, borderColor: palette.line },
}));

function ColumnTitles({ pinned = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden={pinned} style={[styles.titles, pinned && [layout.gutter, styles.pinned]]}>
      <Pair>
        {SIDES.map((side) => (
          <Text key={side} kind="smallStrong" tone="muted" style={layout.fill}>
            {t(`compare.${side}`)}
          </Text>
        ))}
      </Pair>
    </View>
  );
}

export function Comparison({ days, summary }: { days: DateComparison[]; summary: ReactElement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const list = useRef<FlashListRef<ComparisonItem>>(null);
  const [opened, setOpened] = useState<string[]>([]);
  const [step, setStep] = useState(-1);
  const [pinned, setPinned] = useState(false);
  const items = useMemo(() => foldUnchanged(days, opened), [days, opened]);
  const stops = items.flatMap((item, index) => ('differs' in item && item.differs ? index : []));

  function stepTo(wanted: number) {
    const next = Math.min(Math.max(wanted, 0), stops.length - 1);
    setStep(next);
    void list.current?.scrollToIndex({ index: stops[next] ?? 0, viewOffset: -space.huge });
  }

  const renderItem = ({ item }: { item: ComparisonItem }) =>
    'hidden' in item ? (
      <View style={styles.fold}>
        <Banner
          tone="muted"
          icon="down"
          text={joinFacts([
            t('compare.unchangedDays', { count: item.hidden }),
            rangeLabel(t, item.date, item.lastDate, today),
          ])}
          actionLabel={t('compare.show')}
          onPress={() => setOpened([...opened, item.date])}
        />
      </View>
    ) : (
      <DayPairs day={item} />
    );

  return (
    <>
      <View style={layout.fill}>
        <FlashList
          ref={list}
          testID="comparison"
          tabIndex={0}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.date}
          getItemType={(item) => ('hidden' in item ? 'fold' : 'day')}
          drawDistance={stops.length <= DRAWN_WHOLE.days ? DRAWN_WHOLE.px : undefined}
          contentContainerStyle={layout.gutter}
          onScroll={({ nativeEvent }) =>
            setPinned(nativeEvent.contentOffset.y > (list.current?.getFirstItemOffset() ?? 0) - space.xxl)
          }
          ListHeaderComponent={
            <>
              {summary}
              <ColumnTitles />
            </>
          }
        />
        {pinned && <ColumnTitles pinned />}
      </View>
      {stops.length >= STEPPER_FROM && (
        <View style={[layout.row, layout.gutter, styles.stepper]}>
          <Text kind="small" tone="muted" aria-live="polite" style={layout.fill}>
            {step < 0
              ? t('compare.differingDays', { value: stops.length })
              : t('compare.step', { step: step + 1, value: stops.length })}
          </Text>
          <IconButton icon="up" tone="accent" label={t('compare.previous')} onPress={() => stepTo(step - 1)} />
          <IconButton icon="down" tone="accent" label={t('compare.next')} onPress={() => stepTo(step + 1)} />
        </View>
      )}
    </>
  );
}
