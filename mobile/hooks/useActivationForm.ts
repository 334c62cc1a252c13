import { isActivationCode, normalizeIdentifier } from '@crewsched/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
// A seventh of the size of zod 4. The rule for codes is the server's own, from core.
import { z } from 'zod/v3';
import { failureText, hasStatus } from '@/lib/apiError';
import { t } from '@/lib/i18n';
import { activate } from '@/services/session';

const schema = () =>
  z.object({
    accountId: z.string().trim().min(1, t('activation.accountIdRequired')),
    password: z.string().min(1, t('activation.passwordRequired')),
    code: z.string().trim().min(1, t('activation.codeRequired')).refine(isActivationCode, t('activation.codeShape')),
  });

export function useActivationForm() {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: standardSchemaResolver(schema()),
    defaultValues: { accountId: '', password: '', code: '' },
  });
  const submit = handleSubmit(async (details) => {
    try {
      await activate({ ...details, code: normalizeIdentifier(details.code) });
    } catch (error) {
      const isRefused = hasStatus(error, 401) || hasStatus(error, 400);
      setError('root', { message: isRefused ? t('activation.invalid') : failureText(error) });
    }
  });
  const { isSubmitting, errors } = formState;
  // A second request would find the single-use code spent, and report a failure.
  return {
    control,
    setFocus,
    submit: () => (isSubmitting ? undefined : submit()),
    busy: isSubmitting,
    failure: errors.root?.message,
  };
}
