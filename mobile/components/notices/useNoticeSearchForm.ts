import { isDate, isOrderedRange } from '@crewsched/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useTranslatedErrors } from '@/components/ui';

export const NO_SEARCH = { from: '', to: '', q: '', sender: '' };

export type NoticeCriteria = typeof NO_SEARCH;

function schema(t: TFunction) {
  // A browser's date field takes any year, such as 0027.
  const date = z.string().refine((text) => !text || (isDate(text) && text.startsWith('20')), t('notices.badDate'));
  return z
    .object({ from: date, to: date, q: z.string().trim(), sender: z.string().trim() })
    .refine(isOrderedRange, { path: ['to'], message: t('notices.badRange') });
}

export function useNoticeSearchForm(defaultValues: NoticeCriteria, onSearch: (criteria: NoticeCriteria) => void) {
  const { t } = useTranslation();
  const form = useForm({ resolver: standardSchemaResolver(schema(t)), defaultValues });
  useTranslatedErrors(form);
  return { control: form.control, submit: form.handleSubmit((criteria) => onSearch(criteria)) };
}
