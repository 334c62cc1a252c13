import { MAX_SEARCH_LENGTH } from '@crewsched/core';
import { Controller } from 'react-hook-form';
import { Button, Field, Sheet } from '@/components/ui';
import { useNoticeSearchForm, type NoticeCriteria } from '@/hooks/useNoticeSearchForm';
import { useText } from '@/hooks/useText';
import { DateField } from './DateField';

interface Props {
  criteria: NoticeCriteria;
  onSearch(criteria: NoticeCriteria): void;
  onClose(): void;
}

export function NoticeSearchSheet({ criteria, onSearch, onClose }: Props) {
  const t = useText();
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
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField label={t(`notices.field.${name}`)} value={value} onChange={onChange} error={error?.message} />
          )}
        />
      ))}
      <Button label={t('notices.submit')} onPress={submit} />
    </Sheet>
  );
}
