import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, URGENT, layout } from '@/components/ui';
import { PINNED_TEXT_SCALE, corner, size, space, useTints } from '@/theme';
import type { Verdict } from './verdicts';

interface Props {
  verdict: Verdict;
  onDismiss?(): void;
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: corner.card, paddingHorizontal: space.lg },
  dismissible: { paddingRight: space.xs },
  words: { paddingVertical: space.md, gap: space.hair },
});

/** Its text grows only so far, since all of it must be in view without scrolling. */
export function VerdictCard({ verdict: { tone, icon, title, lines }, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <View testID="verdict" style={[layout.row, styles.card, onDismiss && styles.dismissible, useTints()[tone]]}>
      <Icon name={icon} tone={tone} size={size.iconLarge} />
      <View style={[layout.fill, styles.words]}>
        <Text kind="subheading" tone={tone} maxScale={PINNED_TEXT_SCALE} spokenDetail={lines.join('\n')} {...URGENT}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} kind="small" maxScale={PINNED_TEXT_SCALE}>
            {line}
          </Text>
        ))}
      </View>
      {onDismiss && <IconButton bare icon="close" label={t('approval.dismiss')} onPress={onDismiss} />}
    </View>
  );
}
