import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { Banner, Button, Field, Icon, Page, PageScroll, Text, layout } from '@/components/ui';
import { useAccount } from '@/services/session/account';
import { corner, size, space, themedStyles } from '@/theme';
import { LanguageSelector } from './LanguageSelector';
import { useActivationForm } from './useActivationForm';

const FIELDS = [
  ['accountId', { autoComplete: 'username', keyboardType: 'ascii-capable' }],
  ['password', { autoComplete: 'current-password', secret: true }],
  ['code', { autoComplete: 'one-time-code', keyboardType: 'ascii-capable', autoCapitalize: 'characters' }],
] as const;

const useStyles = themedStyles((palette) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xl },
  mark: { width: size.tabBar, height: size.tabBar, borderRadius: corner.card, backgroundColor: palette.accent.tint },
  languages: { alignItems: 'center' },
}));

export function ActivationScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const expired = useAccount((account) => account.expired);
  const { control, setFocus, submit, busy, failure } = useActivationForm();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page>
        <PageScroll contentContainerStyle={styles.content}>
          <View style={[layout.target, styles.mark]}>
            <Icon name="flight" tone="accent" size={space.xxl} />
          </View>
          <View style={layout.tightStack}>
            <Text kind="title" role="heading">
              {t('activation.title')}
            </Text>
            <Text tone="muted">{t('activation.intro')}</Text>
          </View>
          {expired && !failure && <Banner tone="info" icon="info" text={t('activation.expired')} />}
          {FIELDS.map(([name, input], index) => {
            const next = FIELDS[index + 1]?.[0];
            return (
              <Controller
                key={name}
                control={control}
                name={name}
                render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
                  <Field
                    ref={ref}
                    label={t(`activation.${name}`)}
                    value={value}
                    onChangeText={onChange}
                    onBlur={onBlur}
                    error={fieldState.error?.message}
                    returnKeyType={next ? 'next' : 'go'}
                    onSubmitEditing={next ? () => setFocus(next) : submit}
                    {...input}
                  />
                )}
              />
            );
          })}
          {failure ? <Banner urgent tone="danger" icon="warning" text={failure} /> : null}
          <Button label={t('activation.activate')} busy={busy} onPress={submit} />
          <View style={styles.languages}>
            <LanguageSelector />
          </View>
        </PageScroll>
      </Page>
    </KeyboardAvoidingView>
  );
}
