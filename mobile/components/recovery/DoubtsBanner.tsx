import { useTranslation } from 'react-i18next';
import { Banner, useShowOverlay } from '@/components/ui';
import { useUncheckedDoubts } from '@/hooks/useRecovery';
import { fullDate } from '@/lib/format';
import { DoubtsSheet } from './DoubtsSheet';

export function DoubtsBanner() {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const doubts = useUncheckedDoubts();
  const [first] = doubts;
  if (!first) return null;
  const dates = { date: fullDate(t, first.date), value: doubts.length };
  return (
    <Banner
      pinned
      tone="danger"
      icon="warning"
      text={t(doubts.length > 1 ? 'restored.doubts' : 'restored.doubt', dates)}
      hint={t('restored.doubtsHint')}
      onPress={() => showOverlay((close) => <DoubtsSheet onClose={close} />)}
    />
  );
}
