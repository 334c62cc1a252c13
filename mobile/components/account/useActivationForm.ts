import { isActivationCode, normalizeIdentifier } from '@crewsched/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
// A seventh of the size of zod 4. The rule for codes is the server's own, from core.
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { failureText, hasStatus } from '@/lib/apiError';
import { activate } from '@/services/session/account';

const schema = (t: TFunction) =>
  z.object({
    accountId: z.string().trim().min(1, t('activation.accountIdRequired')),
    password: z.string().min(1, t('activation.passwordRequired')),
    code: z.string().trim().min(1, t('activation.codeRequired')).refine(isActivationCode, t('activation.codeShape')),
  });

export function useActivationForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: standardSchemaResolver(schema(t)),
    defaultValues: { accountId: '', password: '', code: '' },
  });
  const submit = handleSubmit(async (details) => {
    try {
      await activate({ ...details, code: normalizeIdentifier(details.code) });
    } catch (error) {
      const isRefused = hasStatus(error, 401) || hasStatus(error, 400);
      setError('root', { message: isRefused ? t('activation.invalid') : failureText(t, error) });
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
