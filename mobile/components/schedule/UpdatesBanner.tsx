import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useUncheckedDoubts } from '@/hooks/useRecovery';
import { useRoster } from '@/hooks/useRoster';
import { fullDate } from '@/lib/format';

/** An updated duty may be weeks down the list, so this leads to it. */
export function UpdatesBanner({ onShowDate }: { onShowDate(date: string): void }) {
  const { t } = useTranslation();
  // Staff did not update those that a restore took back, which have their own banner.
  const inDoubt = useUncheckedDoubts().map(({ date }) => date);
  const updated = Object.keys(useRoster().lastSeen ?? {});
  const [first, ...others] = updated.filter((date) => !inDoubt.includes(date)).sort();
  if (!first) return null;
  const headline = t('updated.banner', { date: fullDate(t, first) });
  const text = others.length ? t('impact.andMore', { headline, value: others.length }) : headline;
  return <Banner tone="info" icon="info" text={text} onPress={() => onShowDate(first)} />;
}
