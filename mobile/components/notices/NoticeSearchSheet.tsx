import { MAX_SEARCH_LENGTH } from '@crewsched/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '@/components/ui';
import { DateField } from './DateField';
import { useNoticeSearchForm, type NoticeCriteria } from './useNoticeSearchForm';

interface Props {
  criteria: NoticeCriteria;
  onSearch(criteria: NoticeCriteria): void;
  onClose(): void;
}

export function NoticeSearchSheet({ criteria, onSearch, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submit } = useNoticeSearchForm(criteria, onSearch);
  return (
    <Sheet title={t('notices.search')} onClose={onClose}>
      {(['q', 'sender'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange } }) => (
            <Field
              label={t(`notices.field.${name}`)}
              value={value}
              onChangeText={onChange}
              maxLength={MAX_SEARCH_LENGTH}
              returnKeyType="search"
              onSubmitEditing={submit}
            />
          )}
        />
      ))}
      {(['from', 'to'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          // The range's error stands under its end, and either date can put it right.
          rules={{ deps: 'to' }}
          render={({ field: { value, onChange }, fieldState: { error }, formState }) => (
            <DateField
              label={t(`notices.field.${name}`)}
              value={value}
              onChange={onChange}
              error={error?.message}
              submitCount={formState.submitCount}
            />
          )}
        />
      ))}
      <Button label={t('notices.submit')} onPress={submit} />
    </Sheet>
  );
}
