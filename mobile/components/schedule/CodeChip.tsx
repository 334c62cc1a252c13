import type { CodeDefinition } from '@crewsched/core';
import { memo, useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Sheet, Tag, Text, Touchable, layout } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useRoster } from '@/stores/roster';
import { selectContext } from '@/stores/rosterViews';
import { groupTones } from '@/theme';

interface Props extends Pick<CodeDefinition, 'code' | 'kind'> {
  textStyle?: TextStyle;
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%' } });

/** A duty or job code. A tap opens its explanation. */
export const CodeChip = memo(function CodeChip({ code, kind, textStyle }: Props) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const definition = useRoster((state) => selectContext(state).definitionOf(kind, code));
  const tone = groupTones[definition?.group ?? 'OTHER'];
  return (
    <>
      <Touchable
        aria-label={code}
        accessibilityHint={t('code.hint')}
        onPress={() => setOpen(true)}
        style={[layout.target, styles.chip]}
      >
        <Tag label={code} tone={kind === 'DUTY' ? tone : 'muted'} textStyle={textStyle} />
      </Touchable>
      {open && (
        <Sheet title={code} onClose={() => setOpen(false)}>
          <View style={layout.wrap}>
            <Tag label={t(`code.${kind}`)} />
            {definition && definition.group !== 'OTHER' && <Tag label={t(`code.${definition.group}`)} tone={tone} />}
          </View>
          <Text>{definition?.description || t('code.unknown')}</Text>
        </Sheet>
      )}
    </>
  );
});
