import type { DutyFacts } from '@crewsched/core';
import { Text, layout } from '@/components/ui';
import { waitLabel } from '@/lib/format';
import { t } from '@/lib/i18n';

export function RestLine({ rest }: { rest: DutyFacts['restBefore'] }) {
  if (!rest) return null;
  const overlaps = rest.minutes < 0;
  const key = overlaps ? 'overlap' : rest.exact ? 'rest' : 'betweenJobs';
  return (
    <Text kind="tag" tone={overlaps ? 'danger' : 'muted'} style={layout.centered}>
      {t(`duty.${key}`, { length: waitLabel(Math.abs(rest.minutes)) })}
    </Text>
  );
}
