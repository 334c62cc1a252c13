import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SPEECH_DELAY_MS } from '@/constants/speech';
import { joinFacts } from '@/lib/format';

interface Manner {
  /** Waits its turn, and is said only when it changes, since it was there to be read from the start. */
  isPolite?: boolean;
  /** Said after the text. A change in it alone, as in a countdown, says nothing. */
  detail?: string;
}

/** Has VoiceOver or TalkBack say the text once its screen is in front. To say it again, give the component a new key. */
export function useAnnouncement(text: string, { isPolite = false, detail }: Manner = {}): void {
  const isInFront = useIsFocused();
  const lastSaid = useRef(isPolite ? text : undefined);
  const say = useEffectEvent(() => {
    lastSaid.current = text;
    AccessibilityInfo.announceForAccessibilityWithOptions(joinFacts([text, detail], '\n'), {
      queue: true,
      priority: isPolite ? 'default' : 'high',
    });
  });
  useEffect(() => {
    if (!isInFront || text === lastSaid.current) return;
    const timer = setTimeout(() => say(), SPEECH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, isInFront]);
}
