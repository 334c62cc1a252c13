import type { ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { space, themedStyles } from '@/theme';
import type { FirstScreen } from './firstScreen';
import { ImpactLine } from './ImpactLine';
import { ReasonLine } from './ReasonLine';
import { TitleRow } from './TitleRow';
import { Unbroken } from './Unbroken';
import { useFold } from './useFold';
import type { SinceRead } from './useSinceRead';
import { useStampText } from './useStampText';

const useStyles = themedStyles((palette) => ({
  card: { gap: space.xs, paddingVertical: space.md },
  rule: { borderTopWidth: 1, borderColor: palette.line, marginVertical: space.hair },
}));

interface Props {
  change: ScheduleChange;
  since?: SinceRead;
  shown: Pick<FirstScreen, 'sinceLines' | 'reasons'>;
}

/** How the change came about: what differs from the version that the person read, and each reason that staff gave. */
export function ReasonsCard({ change: { reasons, desk }, since, shown }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stamp = useStampText();
  const sinceLines = since?.summary.lines ?? [];
  const fold = useFold(sinceLines.length + reasons.length - shown.sinceLines.length - shown.reasons.length);
  const given = reasons.filter(({ reason }) => reason).length;
  const listed = fold?.isOpen ? { sinceLines, reasons } : shown;
  return (
    <Card testID={since ? 'since' : 'reasons'} style={styles.card}>
      <TitleRow fold={fold}>
        <Text kind="label" tone={since ? 'accent' : 'muted'} role="heading" aria-level={2}>
          {since
            ? t('since.title', { time: stamp(since.seenAt) })
            : given
              ? t('since.reasons', { count: given })
              : t('since.issued')}
        </Text>
      </TitleRow>
      {since && (
        <>
          <Text kind="strong">
            <Unbroken text={since.headline} />
          </Text>
          {listed.sinceLines.map((line, index) => (
            <ImpactLine key={index} line={line} reader={since.reader} />
          ))}
          <View style={styles.rule} />
        </>
      )}
      {listed.reasons.map((item, index) => (
        <ReasonLine
          key={index}
          item={item}
          desk={reasons.length === 1 ? desk : undefined}
          isQuiet={since !== undefined && item.issuedAt <= since.seenAt}
        />
      ))}
    </Card>
  );
}
