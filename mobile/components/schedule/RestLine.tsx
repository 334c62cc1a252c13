import type { DutyFacts } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Text, layout } from '@/components/ui';
import { waitLabel } from '@/lib/format';

export function RestLine({ rest }: { rest: DutyFacts['restBefore'] }) {
  const { t } = useTranslation();
  if (!rest) return null;
  const overlaps = rest.minutes < 0;
  const key = overlaps ? 'overlap' : rest.exact ? 'rest' : 'betweenJobs';
  return (
    <Text kind="tag" tone={overlaps ? 'danger' : 'muted'} style={layout.centered}>
      {t(`duty.${key}`, { length: waitLabel(t, Math.abs(rest.minutes)) })}
    </Text>
  );
}
