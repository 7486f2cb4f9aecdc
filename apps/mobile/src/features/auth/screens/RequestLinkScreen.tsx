import { zodResolver } from '@hookform/resolvers/zod';
import { MAGIC_LINK_LIFETIME_MINUTES, magicLinkRequestSchema } from '@roamwell/contracts/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';

import { AuthHeading } from '../components/AuthHeading';
import { EmailField } from '../components/EmailField';
import { useRequestMagicLink } from '../hooks/useAuthentication';

export function RequestLinkScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const requestLink = useRequestMagicLink();
  const form = useForm({ defaultValues: { email }, resolver: zodResolver(magicLinkRequestSchema) });
  const submitForm = useFormSubmit(form, requestLink.mutateAsync);
  return (
    <Screen header={<TitleBar title={t('link.screenTitle')} />}>
      {requestLink.isSuccess ? (
        <MessageView
          illustration={<IconCircle icon="mail-unread-outline" size={72} />}
          message={t('link.sentMessage', {
            email: requestLink.variables.email,
            minutes: MAGIC_LINK_LIFETIME_MINUTES,
          })}
          title={t('link.sentTitle')}
        >
          <Button label={t('link.sendAgain')} onPress={requestLink.reset} variant="secondary" />
        </MessageView>
      ) : (
        <FormProvider {...form}>
          <AuthHeading
            illustration={<DogIllustration scene="searching" width={160} />}
            message={t('link.requestMessage')}
            title={t('link.requestTitle')}
          />
          <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
          <FormSubmit control={form.control} label={t('link.send')} onSubmit={submitForm} />
        </FormProvider>
      )}
    </Screen>
  );
}
