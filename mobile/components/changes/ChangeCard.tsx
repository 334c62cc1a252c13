import { isWithdrawn, type ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Spotlight, Tag, Text, Touchable, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { rangeLabel } from '@/lib/format';
import { plainSentence } from '@/lib/impactText';
import { useToday } from '@/stores/clock';
import { PINNED_TEXT_SCALE, space } from '@/theme';
import { ChangeStanding } from './ChangeStanding';
import { ReasonLine } from './ReasonLine';
import { isVoid } from './standing';
import { Unbroken } from './Unbroken';
import { useReview } from './useChange';
import { useIsUnread } from './useSeen';
import { useSinceRead } from './useSinceRead';

const styles = StyleSheet.create({ card: { marginBottom: space.sm, gap: space.xs } });

interface Props {
  change: ScheduleChange;
  /** It is the one to answer first. */
  isFirst: boolean;
}

function Contents({ change, isFirst }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const isUnread = useIsUnread();
  const { summary, reader } = useReview(change);
  const since = useSinceRead(change, summary);
  const headline = plainSentence(t, summary.lead, reader);
  const news = since?.headline;
  const more = summary.lines.length;
  return (
    <>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          <Text kind="subheading">{rangeLabel(t, change.fromDate, change.toDate, today)}</Text>
          {isUnread(change) && <Tag label={t('changes.unread')} tone="fill" />}
        </View>
        {more > 0 && !isVoid(change) && (
          <Text kind="small" tone="muted" maxScale={PINNED_TEXT_SCALE}>
            {t('changes.more', { value: more })}
          </Text>
        )}
        <Icon name="forward" />
      </View>
      <ChangeStanding change={change} />
      {!isVoid(change) && (
        <Text kind={isFirst ? 'heading' : 'strong'} tone={isFirst ? 'accent' : 'plain'}>
          <Unbroken text={headline} />
        </Text>
      )}
      {news && news !== headline ? (
        <Text>
          <Unbroken text={t('since.inList', { headline: news })} />
        </Text>
      ) : null}
      {isWithdrawn(change) && !news && (
        <Text kind="small" tone="muted">
          <Unbroken text={t('changes.hadAsked', { headline })} />
        </Text>
      )}
      <ReasonLine item={change.reasons.at(-1) ?? change} desk={change.desk} isQuiet />
    </>
  );
}

export function ChangeCard(props: Props) {
  const { id } = props.change;
  const link = { testID: `change-${id}`, onPress: () => router.push(routes.change(id)), style: styles.card };
  return props.isFirst ? (
    <Touchable {...link}>
      <Spotlight>
        <Contents {...props} />
      </Spotlight>
    </Touchable>
  ) : (
    <Card {...link}>
      <Contents {...props} />
    </Card>
  );
}
