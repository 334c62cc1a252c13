import { isActivationCode, normalizeIdentifier } from '@crewsched/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
// A seventh of the size of zod 4. The rule for codes is the server's own, from core.
import { z } from 'zod/v3';
import { useTranslatedErrors } from '@/components/ui';
import { failureText, hasStatus } from '@/lib/apiError';
import { vibrateFor } from '@/services/haptics';
import { activate } from '@/services/session/account';

const schema = (t: TFunction) =>
  z.object({
    accountId: z.string().trim().min(1, t('activation.accountIdRequired')),
    password: z.string().min(1, t('activation.passwordRequired')),
    code: z.string().trim().min(1, t('activation.codeRequired')).refine(isActivationCode, t('activation.codeShape')),
  });

/** The server does not say which of the three was wrong, since that would help a stranger. */
const explain = (t: TFunction, error: unknown) =>
  hasStatus(error, 401) || hasStatus(error, 400)
    ? { text: t('activation.invalid'), hint: t('activation.invalidHint') }
    : { text: failureText(t, error) };

export function useActivationForm() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(schema(t)),
    defaultValues: { accountId: '', password: '', code: '' },
  });
  const { control, handleSubmit, setFocus, formState } = form;
  useTranslatedErrors(form);
  const [error, setError] = useState<unknown>();
  const validateAndSend = handleSubmit(
    (details) =>
      activate({ ...details, code: normalizeIdentifier(details.code) }).then(
        () => vibrateFor('success'),
        (cause: unknown) => {
          vibrateFor('failure');
          setError(cause);
        },
      ),
    () => vibrateFor('failure'),
  );
  const { isSubmitting } = formState;

  function submit() {
    // A second request would begin a second session.
    if (isSubmitting) return;
    setError(undefined);
    void validateAndSend();
  }

  return { control, setFocus, submit, busy: isSubmitting, failure: error ? explain(t, error) : undefined };
}
