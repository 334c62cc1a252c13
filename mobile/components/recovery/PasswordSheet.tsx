import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { failureText, hasStatus } from '@/lib/apiError';
import { vibrateFor } from '@/services/haptics';
import { syncWithPassword } from '@/services/queries/sync';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { password: '' } });
  const { isSubmitting, submitCount } = formState;

  const send = handleSubmit(({ password }) =>
    syncWithPassword(session, password).then(
      () => {
        vibrateFor('success');
        onClose();
      },
      (error: unknown) => {
        vibrateFor('failure');
        setError('password', { message: hasStatus(error, 403) ? t('restored.wrongPassword') : failureText(t, error) });
      },
    ),
  );
  // A double tap with a wrong password would cost two tries.
  const submit = () => void (isSubmitting || send());

  return (
    <Sheet title={t('restored.passwordTitle')} onClose={onClose}>
      <Text>{t('restored.passwordIntro', { accountId: session.userId })}</Text>
      <Controller
        control={control}
        name="password"
        rules={{ required: t('activation.passwordRequired') }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Field
            ref={ref}
            secret
            autoFocus
            label={t('activation.password')}
            autoComplete="current-password"
            returnKeyType="go"
            value={value}
            onChangeText={onChange}
            onSubmitEditing={submit}
            submitCount={submitCount}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button label={t('approval.confirm')} busy={isSubmitting} onPress={submit} />
      <Text kind="small" tone="muted">
        {t('restored.passwordHelp')}
      </Text>
    </Sheet>
  );
}
