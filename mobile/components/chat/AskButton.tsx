import { Button, layout } from '@/components/ui';
import { useOpenChat } from './useOpenChat';

/** Opens a chat with a desk that quotes a change or a notice. */
export function AskButton({ label, ...about }: { label: string; desk: string; topicRef: string }) {
  const { open, opening } = useOpenChat('push');
  return (
    <Button kind="secondary" label={label} busy={Boolean(opening)} onPress={() => open(about)} style={layout.grow} />
  );
}
