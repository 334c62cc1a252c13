import { useTranslation } from 'react-i18next';
import { Banner, useShowOverlay } from '@/components/ui';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import { PasswordSheet } from './PasswordSheet';

export function PasswordBanner() {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();
  const time = useUpdatedLabel();
  return (
    <Banner
      pinned
      tone="danger"
      icon="locked"
      text={t(time ? 'sync.lastUpdated' : 'sync.incomplete', { cause: t('restored.stopped'), time })}
      hint={t('restored.stoppedHint')}
      actionLabel={t('restored.enterPassword')}
      onPress={() => showOverlay((close) => <PasswordSheet onClose={close} />)}
    />
  );
}
