import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, layout } from '@/components/ui';
import { vibrateFor } from '@/services/haptics';
import { showToast } from '@/stores/toast';

interface Props {
  label: string;
  share(): Promise<'shared' | 'empty'>;
}

/** Shares a file of a month's duties, and says so if there were none or it failed. */
export function ShareButton({ label, share }: Props) {
  const { t } = useTranslation();
  const { mutate, isError } = useMutation({
    mutationFn: share,
    onSettled: (outcome, error) =>
      outcome === 'empty' ? showToast(t('export.empty')) : vibrateFor(error ? 'failure' : 'success'),
  });
  return (
    <>
      <Button kind="quiet" icon="share" label={label} onPress={() => mutate()} />
      {isError && (
        <View style={layout.column}>
          <Banner tone="danger" icon="warning" text={t('export.failed')} />
        </View>
      )}
    </>
  );
}
