import { monthRange } from '@crewsched/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { selectStatement } from '@/lib/hourViews';
import { uncoveredIn } from '@/lib/roster';
import { shareText } from '@/services/files/shareText';
import { vibrateFor } from '@/services/haptics';
import { statementFile } from './statementFile';

export function CsvButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const { mutate: share, isError } = useMutation({
    mutationFn() {
      const text = statementFile(t, selectStatement(roster, month), uncoveredIn(roster, monthRange(month)));
      return shareText(`hours-${month}.csv`, 'text/csv', text);
    },
    onSettled: (_, error) => vibrateFor(error ? 'failure' : 'success'),
  });
  return (
    <>
      <Button kind="quiet" icon="share" label={t('hours.export')} onPress={() => share()} />
      {isError && (
        <View style={layout.column}>
          <Banner urgent tone="danger" icon="warning" text={t('hours.exportFailed')} />
        </View>
      )}
    </>
  );
}
