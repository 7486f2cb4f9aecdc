import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@roamwell/contracts/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Wordmark } from '@/src/components/brand/Wordmark';
import { Screen } from '@/src/components/layout/Screen';
import { Button } from '@/src/components/ui/Button';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { spacing } from '@/src/theme';

import { AuthHeading } from '../components/AuthHeading';
import { CredentialFields } from '../components/CredentialFields';
import { EndedSessionNotice } from '../components/EndedSessionNotice';
import { PendingInviteNotice } from '../components/PendingInviteNotice';
import { useSignIn } from '../hooks/useAuthentication';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(signInSchema),
  });
  const submitForm = useFormSubmit(form, useSignIn().mutateAsync);
  usePageTitle(t('signIn.action'));
  return (
    <Screen>
      <View style={[styles.content, isShortWindow && styles.shortContent]}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        <EndedSessionNotice />
        <PendingInviteNotice />
        <AuthHeading
          illustration={<DogIllustration scene="welcome" width={isShortWindow ? 120 : 220} />}
          message={t('signIn.message')}
          title={t('signIn.title')}
        />
        <FormProvider {...form}>
          <CredentialFields onSubmit={submitForm} />
        </FormProvider>
        <View style={styles.actions}>
          <Button
            isBusy={form.formState.isSubmitting}
            label={t('signIn.action')}
            onPress={submitForm}
          />
          <Button
            isCompact
            label={t('signIn.useLink')}
            onPress={() =>
              router.push({ pathname: '/sign-in-link', params: { email: form.getValues('email') } })
            }
            variant="plain"
          />
          <Button
            isCompact
            label={t('signIn.createAccount')}
            onPress={() => router.push('/sign-up')}
            variant="plain"
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
  brand: { alignItems: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, justifyContent: 'center' },
  shortContent: { gap: spacing.md },
});
