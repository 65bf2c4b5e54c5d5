import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {useApi} from '../../api/ApiContext';
import {requestSignIn} from '../../api/auth';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EMAIL_INPUT_PROPS, FormTextField} from '../../components/FormTextField';
import {Logo} from '../../components/Logo';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SubmitButton} from '../../components/SubmitButton';
import {currentPasswordRule, emailRule} from '../../forms/rules';
import {useSubmission} from '../../forms/useSubmission';
import type {StackScreenProps} from '../../navigation/routes';
import {startSession, useSessionStore} from '../../stores/session';
import {spacing} from '../../theme';

const signInSchema = z.object({
  email: emailRule,
  password: currentPasswordRule,
});

export function SignInScreen({navigation}: StackScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const api = useApi();
  const hasExpired = useSessionStore(state => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submission = useSubmission(form, async values =>
    startSession(api, await requestSignIn(api, values)),
  );

  return (
    <ScrollScreen>
      <View style={styles.brand}>
        <Logo />
        <AppText role="heading" variant="display" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted">{t('auth.tagline')}</AppText>
      </View>
      {hasExpired && (
        <Banner icon="lock-clock" message={t('auth.sessionExpired')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton
        label={t('auth.signIn')}
        submission={submission}
        offlineMessage={t('auth.signInOffline')}
      />
      <Button
        variant="text"
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
      <View style={styles.registerRow}>
        <AppText variant="secondary" color="textMuted">
          {t('auth.newToBerm')}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t('auth.createAnAccount')}
          onPress={() => navigation.navigate('Register')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
  },
  name: {marginTop: spacing.md},
  registerRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
