import type { Message } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Spotlight, Text, layout } from '@/components/ui';
import { AttachmentButton } from '@/components/viewer/AttachmentButton';
import { FileLabel } from '@/components/viewer/FileLabel';
import { useSession } from '@/hooks/useSession';
import { joinFacts } from '@/lib/format';
import { retrySending } from '@/services/sending';
import { type Unsent } from '@/stores/outbox';
import { corner, size, space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: space.xs, gap: space.hair, alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  staff: { borderBottomLeftRadius: space.xs },
  own: { borderBottomRightRadius: space.xs },
  failed: { backgroundColor: palette.danger.tint, borderBottomRightRadius: space.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  choices: { justifyContent: 'flex-end', rowGap: space.sm, paddingTop: space.xs, maxWidth: '100%' },
  track: { height: space.xs, borderRadius: corner.pill, backgroundColor: palette.outline, overflow: 'hidden' },
  progress: { height: '100%', backgroundColor: palette.fill.tint },
}));

interface BubbleProps {
  kind: 'staff' | 'own' | 'failed';
  file: ReactNode;
  text: string | null | undefined;
  /** What goes under the bubble. */
  children: ReactNode;
}

function Bubble({ kind, file, text, children }: BubbleProps) {
  const styles = useStyles();
  const Ground = kind === 'own' ? Spotlight : Card;
  return (
    <View testID="message" style={[styles.row, kind !== 'staff' && styles.ownRow]}>
      <Ground style={[styles.bubble, styles[kind]]}>
        {file}
        {text ? <Text selectable>{text}</Text> : null}
      </Ground>
      {children}
    </View>
  );
}

export function MessageBubble({ message, time }: { message: Message; time: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fromCrew, senderId, text, attachment, readByPeer } = message;
  const tone = readByPeer ? 'accent' : 'muted';
  return (
    <Bubble
      kind={fromCrew ? 'own' : 'staff'}
      file={attachment && <AttachmentButton key={attachment.id} attachment={attachment} />}
      text={text}
    >
      <View style={styles.caption}>
        <Text kind="code" tone="muted">
          {joinFacts([!fromCrew && senderId, time])}
        </Text>
        {fromCrew && (
          <>
            <Icon name={readByPeer ? 'done' : 'tick'} tone={tone} size={size.iconSmall} />
            <Text kind="tiny" tone={tone}>
              {t(readByPeer ? 'chat.read' : 'chat.sent')}
            </Text>
          </>
        )}
      </View>
    </Bubble>
  );
}

export function UnsentBubble({ entry }: { entry: Unsent }) {
  const { clientId, text, file, lostFile, progress = 0, failure } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const percent = Math.round(progress * 100);
  const upload = file && (
    <>
      <FileLabel {...file} />
      {!failure && (
        <View
          accessible
          role="progressbar"
          aria-label={t('chat.sending')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
    </>
  );
  return (
    <Bubble kind={failure ? 'failed' : 'own'} file={lostFile ? <FileLabel {...lostFile} /> : upload} text={text}>
      {failure ? (
        <>
          <Text kind="smallStrong" tone="danger" role="alert" aria-live="assertive">
            {joinFacts([t('chat.notSent'), t(failure), lostFile && t('chat.attachAgain')])}
          </Text>
          <View style={[layout.wrap, styles.choices]}>
            <Button
              compact
              kind="secondary"
              label={t('chat.discard')}
              onPress={() => session.outbox.remove(clientId)}
            />
            {!lostFile && (
              <Button
                compact
                icon="refresh"
                label={t('common.retry')}
                onPress={() => void retrySending(session, clientId)}
              />
            )}
          </View>
        </>
      ) : (
        <Text kind="tiny" tone="muted">
          {t('chat.sending')}
        </Text>
      )}
    </Bubble>
  );
}
