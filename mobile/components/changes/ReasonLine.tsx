import type { ChangeReason } from '@crewsched/core';
import { Text } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { useStampText } from './useStampText';

interface Props {
  item: ChangeReason;
  desk?: string | null;
  isQuiet: boolean;
}

/** "14:40 JST Typhoon closed Kagoshima · Sato" */
export function ReasonLine({ item: { issuedAt, issuedBy, reason }, desk, isQuiet }: Props) {
  const stamp = useStampText();
  return (
    <Text testID="reason" kind="small" tone="muted">
      <Text kind="code" tone="muted">{`${stamp(issuedAt)} `}</Text>
      {reason ? (
        <Text kind="inherit" tone={isQuiet ? 'muted' : 'plain'}>
          {reason}
        </Text>
      ) : null}
      {(reason ? ' ·\u00a0' : '') + joinFacts([issuedBy, desk !== issuedBy && desk])}
    </Text>
  );
}
