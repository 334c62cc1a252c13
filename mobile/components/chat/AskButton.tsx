import { Button, layout } from '@/components/ui';
import { useOpenChat } from './useOpenChat';

interface Props {
  label: string;
  kind?: 'primary' | 'secondary';
  desk: string;
  topicRef: string;
}

/** Opens a chat with a desk that quotes a change or a notice. */
export function AskButton({ label, kind = 'secondary', ...about }: Props) {
  const { open, opening } = useOpenChat('push');
  return <Button kind={kind} label={label} busy={Boolean(opening)} onPress={() => open(about)} style={layout.grow} />;
}
