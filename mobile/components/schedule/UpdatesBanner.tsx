import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { fullDate } from '@/lib/format';
import { useRoster } from '@/stores/roster';

/** An updated duty may be weeks down the list, so this leads to it. */
export function UpdatesBanner({ onShowDate }: { onShowDate(date: string): void }) {
  const t = useText();
  const [first, ...others] = Object.keys(useRoster((state) => state.lastSeen) ?? {}).sort();
  if (!first) return null;
  const headline = t('updated.banner', { date: fullDate(first) });
  const text = others.length ? t('impact.andMore', { headline, value: others.length }) : headline;
  return <Banner tone="info" icon="info" text={text} onPress={() => onShowDate(first)} />;
}
