import { dateAt } from '@crewsched/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { Icon, IconButton, Labelled, Text, Touchable, layout, useInputStyle } from '@/components/ui';
import { useScheme } from '@/hooks/useScheme';
import { dateWithYear } from '@/lib/format';
import { languageOf } from '@/lib/i18n';
import { vibrateFor } from '@/services/haptics';
import { useToday } from '@/stores/clock';
import { usePalette } from '@/theme';
import type { DateFieldProps } from './dateFieldProps';

export function DateField({ label, value, error, submitCount, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const language = languageOf(t);
  const palette = usePalette();
  const scheme = useScheme();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const shown = value ? dateWithYear(t, value) : t('notices.anyDate');

  // Android's dialog goes back to its first date whenever one of these changes.
  const close = useCallback(() => setPicking(false), []);
  const choose = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === 'android') close();
      vibrateFor('choice');
      onChange(dateAt(date.getTime(), 0));
    },
    [close, onChange],
  );

  function toggle() {
    Keyboard.dismiss();
    // iOS reports no choice of the date that it opened on.
    if (Platform.OS === 'ios' && !value) onChange(today);
    setPicking(!isPicking);
  }

  function clear() {
    close();
    onChange('');
  }

  return (
    <Labelled label={label} error={error} submitCount={submitCount}>
      <View style={layout.row}>
        <Touchable
          aria-label={label}
          aria-valuetext={shown}
          aria-expanded={isPicking}
          onPress={toggle}
          style={[useInputStyle(), layout.fill, layout.row, layout.spread]}
        >
          <Text tone={value ? undefined : 'muted'}>{shown}</Text>
          <Icon name="schedule" />
        </Touchable>
        {value ? <IconButton icon="close" label={t('notices.clearDate', { label })} onPress={clear} /> : null}
      </View>
      {isPicking && (
        <DateTimePicker
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          // A date, not an instant: in UTC both ways, the phone's zone cannot move it.
          value={new Date(value || today)}
          timeZoneName="UTC"
          locale={language}
          themeVariant={scheme}
          accentColor={palette.accent.ink}
          onValueChange={choose}
          onDismiss={close}
        />
      )}
    </Labelled>
  );
}
