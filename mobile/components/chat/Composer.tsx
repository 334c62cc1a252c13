import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Card, IconButton, layout, textStyle } from '@/components/ui';
import { FileLabel } from '@/components/viewer/FileLabel';
import { pickDocument, pickPhoto } from '@/services/files/pickers';
import { PINNED_TEXT_SCALE, growsWithText, size, space, themedStyles, usePalette } from '@/theme';
import { useComposer } from './useComposer';

const useStyles = themedStyles((palette) => ({
  bar: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md },
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
  file: { paddingVertical: space.sm, paddingLeft: space.sm, paddingRight: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: size.target * 3,
    paddingVertical: space.sm + space.hair,
    paddingHorizontal: space.lg,
    marginRight: space.sm,
    backgroundColor: palette.muted.tint,
    borderRadius: size.target / 2,
    color: palette.text,
    outlineColor: palette.text,
  },
}));

export function Composer({ conversationId, onSend }: { conversationId: string; onSend(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { draft, type, file, attach, detach, problem, canSend, send } = useComposer(conversationId, onSend);
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
      {problem ? <Banner pinned urgent tone="danger" icon="warning" text={problem} /> : null}
      {file && (
        <Card style={[layout.row, layout.spread, styles.file]}>
          <FileLabel {...file} />
          <IconButton bare icon="close" label={t('files.remove')} onPress={detach} />
        </Card>
      )}
      <View style={styles.controls}>
        <IconButton bare icon="photo" label={t('files.attachPhoto')} onPress={() => void attach(pickPhoto)} />
        <IconButton bare icon="attach" label={t('files.attachFile')} onPress={() => void attach(pickDocument)} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={usePalette().muted.ink}
          value={draft}
          onChangeText={type}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          style={[textStyle('body', PINNED_TEXT_SCALE), styles.input, growsWithText]}
        />
        <IconButton icon="send" tone={canSend ? 'fill' : 'muted'} label={t('chat.send')} onPress={send} />
      </View>
    </View>
  );
}
