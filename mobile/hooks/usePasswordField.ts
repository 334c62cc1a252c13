import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A form of one password. `send` may resolve to an error for the field. */
export function usePasswordField(send: (password: string) => Promise<string | void> | void) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, resetField, formState } = useForm({ defaultValues: { password: '' } });
  const { isSubmitting, submitCount } = formState;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'password', rules: { required: t('activation.passwordRequired') } });

  const sendIfFilled = handleSubmit(async ({ password }) => {
    const message = await send(password);
    if (message) setError('password', { message });
  });
  // A double tap with a wrong password would cost two tries.
  const submit = () => void (isSubmitting || sendIfFilled());

  const fieldProps = {
    ref,
    value,
    submitCount,
    error: error?.message,
    secret: true,
    autoFocus: true,
    // The keyboard stays, for another try. The web knows only the older of these two props.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onChangeText: onChange,
    onSubmitEditing: submit,
  } as const;
  return { fieldProps, submit, isSubmitting, resetField };
}
