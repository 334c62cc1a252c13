import type { ScheduleChange, Summary, SummaryLine } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spotlight, Text } from '@/components/ui';
import { useDeadlineText } from '@/hooks/useDeadlineText';
import { plainSentence, type Reader } from '@/lib/impactText';
import { space } from '@/theme';
import { marks } from './cells';
import { ChangeStanding } from './ChangeStanding';
import { ImpactLine } from './ImpactLine';
import { isVoid, standingOf } from './standing';
import { TitleRow } from './TitleRow';
import { Unbroken } from './Unbroken';
import { useFold } from './useFold';

const styles = StyleSheet.create({ lines: { gap: space.xs, marginTop: space.xs } });

interface Props {
  change: ScheduleChange;
  summary: Summary;
  reader: Reader;
  nextCall?: string;
  /** The lines that there is room for. */
  shown: SummaryLine[];
}

/** How a change stands, and what it means for the person. */
export function ChangeSpotlight({ change, summary, reader, nextCall, shown }: Props) {
  const { t } = useTranslation();
  const deadlineText = useDeadlineText();
  const fold = useFold(summary.lines.length - shown.length);
  const standing = standingOf(change);
  const lead = plainSentence(t, summary.lead, reader);
  return (
    <Spotlight testID="impact">
      {isVoid(change) ? (
        <Text testID="standing" kind="heading" tone="warning">
          {t(`changes.${standing}`)}
        </Text>
      ) : (
        <>
          <ChangeStanding change={change} />
          <Text testID="lead" kind="heading" tone="accent">
            <Unbroken text={lead} />
          </Text>
        </>
      )}
      {standing !== 'pending' && standing !== 'approved' && <Text>{t(`changes.hint.${standing}`)}</Text>}
      {nextCall ? (
        <Text>
          <Unbroken text={nextCall} />
        </Text>
      ) : null}
      {standing === 'pending' && change.respondBy ? (
        <Text kind="small" tone="muted">
          <Unbroken text={t('changes.answerBy', { time: deadlineText(change.respondBy) })} />
        </Text>
      ) : null}
      {(summary.lines.length > 0 || isVoid(change)) && (
        <View style={styles.lines}>
          <TitleRow fold={fold}>
            <Text kind="label" tone="muted" role="heading" aria-level={2}>
              {t(isVoid(change) ? 'impact.formerTitle' : 'impact.title')}
            </Text>
          </TitleRow>
          {isVoid(change) && (
            <Text testID="lead" kind="small" tone="muted" style={standing === 'withdrawn' && marks.before}>
              <Unbroken text={lead} />
            </Text>
          )}
          {(fold?.isOpen ? summary.lines : shown).map((line, index) => (
            <ImpactLine key={index} line={line} reader={reader} />
          ))}
        </View>
      )}
    </Spotlight>
  );
}
