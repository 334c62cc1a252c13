import type { CodeDefinition } from '@crewsched/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { Sheet, Tag, Text, Touchable, layout, useShowOverlay } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { selectContext } from '@/lib/rosterViews';
import { groupTones } from '@/theme';

type Code = Pick<CodeDefinition, 'code' | 'kind'>;

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });

const useDefinition = ({ code, kind }: Code) => selectContext(useRoster()).definitionOf(kind, code);

function CodeExplanation({ code, kind, onClose }: Code & { onClose(): void }) {
  const { t } = useTranslation();
  const { group = 'OTHER', description } = useDefinition({ code, kind }) ?? {};
  return (
    <Sheet title={code} onClose={onClose}>
      <View style={layout.wrap}>
        <Tag label={t(`code.${kind}`)} />
        {group !== 'OTHER' && <Tag label={t(`code.${group}`)} tone={groupTones[group]} />}
      </View>
      <Text>{description || t('code.unknown')}</Text>
    </Sheet>
  );
}

interface Props extends Code {
  style?: ViewStyle;
  textStyle?: TextStyle;
}

/** A duty or job code. A tap opens its explanation. */
export const CodeChip = memo(function CodeChip({ code, kind, style, textStyle }: Props) {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const group = useDefinition({ code, kind })?.group ?? 'OTHER';
  return (
    <Touchable
      aria-label={code}
      accessibilityHint={t('code.hint')}
      onPress={() => showOverlay((close) => <CodeExplanation code={code} kind={kind} onClose={close} />)}
      style={[layout.target, styles.chip, style]}
    >
      <Tag label={code} tone={kind === 'DUTY' ? groupTones[group] : 'muted'} textStyle={textStyle} />
    </Touchable>
  );
});
