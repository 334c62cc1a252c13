import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Banner, Button, Field, Page, PageScroll, Spotlight, Text, layout } from '@/components/ui';
import { useAccount } from '@/services/session/account';
import { PINNED_TEXT_SCALE, size, space } from '@/theme';
import { LanguageSelector } from './LanguageSelector';
import { useActivationForm } from './useActivationForm';

const FIELDS = [
  ['accountId', { autoComplete: 'username', keyboardType: 'ascii-capable' }],
  ['password', { autoComplete: 'current-password', secret: true }],
  ['code', { autoComplete: 'one-time-code', keyboardType: 'ascii-capable', autoCapitalize: 'characters' }],
] as const;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg },
  // It takes the spare height, which brings the fields down to the thumb.
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  mark: { flexGrow: 1, width: 2 * size.control, height: size.control, maxHeight: 2 * size.control },
});

export function ActivationScreen() {
  const { t } = useTranslation();
  const expired = useAccount((account) => account.expired);
  const { control, setFocus, submit, busy, failure } = useActivationForm();
  return (
    <Page>
      <PageScroll form contentContainerStyle={styles.content}>
        <Spotlight style={styles.welcome}>
          <Image aria-hidden source={require('@/assets/mark.png')} resizeMode="contain" style={styles.mark} />
          <View style={layout.tightStack}>
            <Text kind="title" tone="accent" role="heading" style={layout.centered} maxScale={PINNED_TEXT_SCALE}>
              {t('activation.title')}
            </Text>
            <Text tone="muted" maxScale={PINNED_TEXT_SCALE} style={layout.centered}>
              {t('activation.intro')}
            </Text>
          </View>
        </Spotlight>
        {expired && !failure && <Banner tone="info" icon="info" text={t('activation.expired')} />}
        {FIELDS.map(([name, input], index) => {
          const next = FIELDS[index + 1]?.[0];
          return (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field: { ref, value, onChange, onBlur }, fieldState, formState }) => (
                <Field
                  ref={ref}
                  label={t(`activation.${name}`)}
                  value={value}
                  onChangeText={onChange}
                  onBlur={onBlur}
                  error={fieldState.error?.message}
                  submitCount={formState.submitCount}
                  returnKeyType={next ? 'next' : 'go'}
                  onSubmitEditing={next ? () => setFocus(next) : submit}
                  {...input}
                />
              )}
            />
          );
        })}
        {failure ? <Banner urgent tone="danger" icon="warning" {...failure} /> : null}
        <Button label={t('activation.activate')} busy={busy} onPress={submit} />
        <LanguageSelector />
      </PageScroll>
    </Page>
  );
}
