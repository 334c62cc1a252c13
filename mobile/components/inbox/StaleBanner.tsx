import { useTranslation } from 'react-i18next';
import { PasswordBanner } from '@/components/recovery/PasswordBanner';
import { Banner } from '@/components/ui';
import { useNeedsPassword } from '@/hooks/useRecovery';
import { failureText } from '@/lib/apiError';

/** Goes above what was read earlier, when it could not be read again. */
export function StaleBanner({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  if (useNeedsPassword()) return <PasswordBanner />;
  if (!error) return null;
  return (
    <Banner
      pinned
      urgent
      tone="warning"
      icon="offline"
      text={t('common.stale', { failure: failureText(t, error) })}
      actionLabel={t('common.retry')}
      onPress={onRetry}
    />
  );
}
