import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@roamwell/contracts/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { spacing } from '@/src/theme';

import { AuthHeading } from '../components/AuthHeading';
import { CredentialFields } from '../components/CredentialFields';
import { useSignUp } from '../hooks/useAuthentication';
import { getRegionalSettings } from '../utils/getRegionalSettings';

const formSchema = signUpSchema.pick({ displayName: true, email: true, password: true });

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();
  const signUp = useSignUp();
  const form = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: zodResolver(formSchema),
  });
  const submitForm = useFormSubmit(form, (values) =>
    signUp.mutateAsync({ ...values, ...getRegionalSettings() }),
  );
  return (
    <Screen header={<TitleBar title={t('signUp.screenTitle')} />}>
      <AuthHeading
        illustration={<DogIllustration scene="fence" width={isShortWindow ? 120 : 200} />}
        message={t('signUp.message')}
        title={t('signUp.title')}
      />
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        control={form.control}
        enterKeyHint="next"
        icon="person-outline"
        label={t('name')}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
        submitBehavior="submit"
      />
      <FormProvider {...form}>
        <CredentialFields isNewAccount onSubmit={submitForm} />
      </FormProvider>
      <View style={styles.actions}>
        <Button
          isBusy={form.formState.isSubmitting}
          label={t('signUp.action')}
          onPress={submitForm}
        />
        <Button
          isCompact
          label={t('signUp.useLink')}
          onPress={() =>
            router.push({ pathname: '/sign-in-link', params: { email: form.getValues('email') } })
          }
          variant="plain"
        />
        <Button
          isCompact
          label={t('signUp.haveAccount')}
          onPress={() => router.dismissTo('/sign-in')}
          variant="plain"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
