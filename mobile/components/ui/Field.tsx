import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corner, size, space, themedStyles, usePalette } from '@/theme';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text, URGENT, textStyle } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** How often the form has been submitted. An error that is still there is announced again each time. */
  submitCount?: number;
  secret?: boolean;
  ref?: Ref<TextInput>;
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: corner.input,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
    outlineColor: palette.text,
  },
  invalid: { borderColor: palette.danger.ink },
  withButton: { paddingRight: size.control },
  button: { position: 'absolute', right: space.xs, top: 0, bottom: 0, justifyContent: 'center' },
}));

/** The box of a field, for inputs that are not a Field. */
export const useInputStyle = () => useStyles().input;

type LabelledProps = Pick<Props, 'label' | 'error' | 'submitCount'> & { children: ReactNode };

/** An input with its label above and its error below. */
export function Labelled({ label, error, submitCount, children }: LabelledProps) {
  return (
    <View style={layout.tightStack}>
      <Text kind="smallStrong">{label}</Text>
      {children}
      {error ? (
        <Text key={submitCount} kind="small" tone="danger" {...URGENT}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function Field({ label, error, submitCount, secret = false, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} error={error} submitCount={submitCount}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={usePalette().muted.ink}
          style={[textStyle('body'), styles.input, secret && styles.withButton, Boolean(error) && styles.invalid]}
          {...input}
        />
        {secret && (
          <View style={styles.button}>
            <IconButton
              bare
              icon={revealed ? 'conceal' : 'reveal'}
              label={t(revealed ? 'common.conceal' : 'common.reveal')}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Labelled>
  );
}
