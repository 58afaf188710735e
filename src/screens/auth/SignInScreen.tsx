import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CURRENT_PASSWORD_INPUT,
  NEXT_KEY,
  USERNAME_INPUT,
} from '../../components/form/inputProps';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  FormTextField,
  Logo,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useSessionManager} from '../../session/hooks';
import {colors, spacing} from '../../theme';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {LanguageChips} from './components/LanguageChips';
import {signInSchema} from './signInSchema';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: sessionManager.signIn,
  });

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Logo />
        <Column gap="xs" style={styles.brand}>
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text variant="input" color={colors.textSecondary}>
            {t('auth.tagline')}
          </Text>
        </Column>
        <Card gap="lg" style={styles.card}>
          <FormTextField
            {...USERNAME_INPUT}
            {...NEXT_KEY}
            control={form.control}
            name="email"
            label={t('auth.email')}
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            {...CURRENT_PASSWORD_INPUT}
            control={form.control}
            name="password"
            label={t('auth.password')}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <ErrorBanner error={form.submitError} />
          <Column gap="xs">
            <Button
              label={t('auth.signIn')}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
            <Button
              variant="text"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', {
                  email: form.getValues('email'),
                })
              }
            />
          </Column>
        </Card>
        <Button
          variant="secondary"
          label={t('auth.signUp.title')}
          onPress={() =>
            navigation.navigate('SignUp', {email: form.getValues('email')})
          }
        />
        <LanguageChips />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  brand: {marginBottom: spacing.sm},
  card: {paddingBottom: spacing.sm},
});
