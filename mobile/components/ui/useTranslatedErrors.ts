import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'getFieldState' | 'trigger'>;

/** A form keeps its errors as text, so the fields that have one are checked again in a new language. */
export function useTranslatedErrors<Values extends FieldValues>({ getValues, getFieldState, trigger }: Form<Values>) {
  const { t } = useTranslation();
  useEffect(() => {
    const faulty = (Object.keys(getValues()) as Path<Values>[]).filter((name) => getFieldState(name).invalid);
    if (faulty.length > 0) void trigger(faulty);
  }, [t, getValues, getFieldState, trigger]);
}
