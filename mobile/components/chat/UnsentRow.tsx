import debounce from 'es-toolkit/compat/debounce';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Text, URGENT, layout } from '@/components/ui';
import { FileLabel } from '@/components/viewer/FileLabel';
import { useSession } from '@/hooks/useSession';
import { joinFacts } from '@/lib/format';
import { STANDING_TONES, canRetry, needsFileAgain, standingOf, type Unsent } from '@/lib/unsent';
import { retrySending } from '@/services/sending';
import { corner, space, themedStyles } from '@/theme';
import { Bubble } from './Bubble';

const DOUBLE_TAP_MS = 500;

/** Each choice moves the rows, so the second half of a double tap would land on another message's button. */
const chooseOnce = debounce((choice: () => unknown) => void choice(), DOUBLE_TAP_MS, {
  leading: true,
  trailing: false,
});

const useStyles = themedStyles((palette) => ({
  failure: { textAlign: 'right' },
  choices: { justifyContent: 'flex-end', rowGap: space.sm, paddingTop: space.xs, maxWidth: '100%' },
  track: { height: space.xs, borderRadius: corner.pill, backgroundColor: palette.outline, overflow: 'hidden' },
  progress: { height: '100%', backgroundColor: palette.fill.tint },
}));

function Progress({ fraction = 0 }: { fraction?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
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
  );
}

/** What staff may already have can be neither deleted nor cancelled, since that would look like taking it back. */
function Choices({ entry }: { entry: Unsent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const { outbox } = session;
  const { clientId, text, mayBeStored } = entry;
  const standing = standingOf(entry);
  const choice = (label: string, act: (id: string) => unknown) =>
    ({ compact: true, label, onPress: () => chooseOnce(() => act(clientId)) }) as const;
  if (standing === 'sending' && mayBeStored) return null;
  return (
    <View style={[layout.wrap, styles.choices]}>
      {standing === 'sending' && <Button kind="secondary" {...choice(t('common.cancel'), outbox.returnToDraft)} />}
      {standing === 'notSent' && <Button kind="secondary" {...choice(t('chat.discard'), outbox.remove)} />}
      {canRetry(entry) ? (
        <Button icon="refresh" {...choice(t('common.retry'), (id) => retrySending(session, id))} />
      ) : standing === 'notSent' && text ? (
        <Button {...choice(t('chat.edit'), outbox.returnToDraft)} />
      ) : null}
    </View>
  );
}

const failureLine = (t: TFunction, entry: Unsent) =>
  entry.mayBeStored
    ? joinFacts([t('chat.unconfirmed'), t('chat.unconfirmedHint')])
    : joinFacts([t('chat.notSent'), entry.failure && t(entry.failure), needsFileAgain(entry) && t('chat.attachAgain')]);

export function UnsentRow({ entry }: { entry: Unsent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useSession();
  const isWaiting = useStore(outbox.store, () => outbox.isBehindAnother(entry.clientId));
  const standing = standingOf(entry);
  const file = entry.file ?? entry.lostFile;
  const upload = file && (
    <>
      <FileLabel {...file} />
      {standing === 'sending' && <Progress fraction={entry.attachmentId ? 1 : entry.progress} />}
    </>
  );
  return (
    <Bubble kind={standing === 'sending' ? 'own' : standing} file={upload} text={entry.text}>
      {standing === 'sending' ? (
        <Text kind="tiny" tone="muted">
          {t(isWaiting ? 'chat.waiting' : 'chat.sending')}
        </Text>
      ) : (
        <Text kind="smallStrong" tone={STANDING_TONES[standing]} style={styles.failure} {...URGENT}>
          {failureLine(t, entry)}
        </Text>
      )}
      <Choices entry={entry} />
    </Bubble>
  );
}
