import { Banner } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { failureText } from '@/lib/apiError';

/** Goes above what was read earlier, when it could not be read again. */
export function StaleBanner({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const t = useText();
  if (!error) return null;
  return (
    <Banner
      urgent
      tone="warning"
      icon="offline"
      text={failureText(error)}
      actionLabel={t('common.retry')}
      onPress={onRetry}
    />
  );
}
