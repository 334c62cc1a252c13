import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, Field, PageScroll } from '@/components/ui';

interface Props {
  wasWrong: boolean;
  onPassword(password: string): void;
}

export function LockedPdf({ wasWrong, onPassword }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const submit = () => onPassword(typed);
  return (
    <PageScroll form>
      <Empty urgent={!wasWrong} icon="locked" title={t('files.locked')} hint={t('files.lockedHint')} />
      <Field
        secret
        label={t('files.password')}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={wasWrong && !typed ? t('files.wrongPassword') : undefined}
      />
      <Button label={t('files.unlock')} onPress={submit} />
    </PageScroll>
  );
}
