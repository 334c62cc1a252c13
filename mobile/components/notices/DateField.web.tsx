import { unstable_createElement as createElement } from 'react-native-web';
import { Labelled, textStyle, useInputStyle } from '@/components/ui';
import type { DateFieldProps } from './dateFieldProps';

export function DateField({ label, value, error, submitCount, onChange }: DateFieldProps) {
  return (
    <Labelled label={label} error={error} submitCount={submitCount}>
      {createElement('input', {
        type: 'date',
        'aria-label': label,
        'aria-invalid': Boolean(error),
        value,
        onChange: ({ target }: { target: HTMLInputElement }) => onChange(target.value),
        style: [textStyle('body'), useInputStyle(), { boxSizing: 'border-box', borderStyle: 'solid' }],
      })}
    </Labelled>
  );
}
