import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet, Text } from '@/components/ui';
import { usePasswordField } from '@/hooks/usePasswordField';
import { useSession } from '@/hooks/useSession';
import { failureText, hasStatus } from '@/lib/apiError';
import { vibrateFor } from '@/services/haptics';
import { syncWithPassword } from '@/services/queries/sync';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { fieldProps, submit, isSubmitting } = usePasswordField((password) =>
    syncWithPassword(session, password).then(
      () => {
        vibrateFor('success');
        onClose();
      },
      (error: unknown) => {
        vibrateFor('failure');
        return hasStatus(error, 403) ? t('restored.wrongPassword') : failureText(t, error);
      },
    ),
  );

  return (
    <Sheet title={t('restored.passwordTitle')} onClose={onClose}>
      <Text>{t('restored.passwordIntro', { accountId: session.userId })}</Text>
      <Field {...fieldProps} label={t('activation.password')} autoComplete="current-password" returnKeyType="go" />
      <Button label={t('approval.confirm')} busy={isSubmitting} onPress={submit} />
      <Text kind="small" tone="muted">
        {t('restored.passwordHelp')}
      </Text>
    </Sheet>
  );
}
