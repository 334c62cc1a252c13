import type { Message } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, layout } from '@/components/ui';
import { AttachmentButton } from '@/components/viewer/AttachmentButton';
import { dateWithYear, officeClock } from '@/lib/format';
import { useZoneMode } from '@/stores/preferences';
import { size, space, themedStyles } from '@/theme';
import { Bubble } from './Bubble';

const useStyles = themedStyles((palette) => ({
  divider: { paddingTop: space.md, paddingBottom: space.xs },
  muted: { flex: 1, height: 1, backgroundColor: palette.line },
  accent: { flex: 1, height: 2, backgroundColor: palette.accent.ink },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  time: { flexShrink: 0 },
}));

function Divider({ label, tone }: { label: string; tone: 'muted' | 'accent' }) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.divider]}>
      <View style={styles[tone]} />
      <Text kind="label" tone={tone}>
        {label}
      </Text>
      <View style={styles[tone]} />
    </View>
  );
}

interface Props {
  message: Message;
  previous: Message | undefined;
  /** The header names it, so it is not repeated as each message's sender. */
  desk: string | undefined;
  /** Points the message out, from a line above it. */
  marker: string | undefined;
}

export function MessageRow({ message, previous, desk, marker }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useZoneMode();
  const { fromCrew, senderId, text, attachment, readByPeer, sentAt } = message;
  const { date, time, zone } = officeClock(sentAt, mode);
  const beginsDate = !previous || officeClock(previous.sentAt, mode).date !== date;
  const tone = readByPeer ? 'accent' : 'muted';
  return (
    <>
      {beginsDate && <Divider tone="muted" label={dateWithYear(t, date)} />}
      {marker ? <Divider tone="accent" label={marker} /> : null}
      <Bubble
        kind={fromCrew ? 'own' : 'staff'}
        file={attachment && <AttachmentButton key={attachment.id} attachment={attachment} />}
        text={text}
      >
        <View style={styles.caption}>
          <Text kind="code" tone="muted" style={styles.time}>
            {time} {zone}
          </Text>
          {!fromCrew && senderId !== desk && (
            <Text kind="code" tone="muted" numberOfLines={1}>
              · {senderId}
            </Text>
          )}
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
    </>
  );
}
