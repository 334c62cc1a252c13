import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, IconButton, layout, textStyle, useInputStyle } from '@/components/ui';
import { FileLabel } from '@/components/viewer/FileLabel';
import { pickDocument, pickPhoto } from '@/services/files/pickers';
import { growsWithText, size, space, themedStyles, usePalette } from '@/theme';
import { useComposer } from './useComposer';

const useStyles = themedStyles((palette) => ({
  bar: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
  controls: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: space.xs },
  file: { paddingLeft: space.lg, paddingRight: space.xs },
  input: {
    flex: 1,
    minHeight: size.target,
    maxHeight: size.target * 3,
    paddingVertical: space.sm + space.hair,
  },
}));

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { draft, type, file, attach, detach, problem, canSend, send } = useComposer(conversationId);
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
      {problem ? (
        <View style={layout.gutter}>
          <Banner urgent tone="danger" icon="warning" text={problem} />
        </View>
      ) : null}
      {file && (
        <View style={[layout.row, layout.spread, styles.file]}>
          <FileLabel {...file} />
          <IconButton icon="close" label={t('files.remove')} onPress={detach} />
        </View>
      )}
      <View style={styles.controls}>
        <IconButton icon="photo" label={t('files.attachPhoto')} onPress={() => void attach(pickPhoto)} />
        <IconButton icon="attach" label={t('files.attachFile')} onPress={() => void attach(pickDocument)} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={usePalette().muted.ink}
          value={draft}
          onChangeText={type}
          style={[textStyle('body'), useInputStyle(), styles.input, growsWithText]}
        />
        <IconButton icon="send" tone={canSend ? 'accent' : 'muted'} label={t('chat.send')} onPress={send} />
      </View>
    </View>
  );
}
