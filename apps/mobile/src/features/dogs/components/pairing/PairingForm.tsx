import { zodResolver } from '@hookform/resolvers/zod';
import { collarEndpoints } from '@roamwell/contracts/collars';
import type { Dog } from '@roamwell/contracts/dogs';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { FormErrorBanner } from '@/src/components/feedback/FormErrorBanner';
import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { Text } from '@/src/components/ui/Text';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { spacing } from '@/src/theme';

import { useClaimCollar } from '../../hooks/useCollarPairing';
import { showDogOnMap } from '../../utils/showDogOnMap';
import { QrScanner } from './QrScanner';

type Props = { dog: Dog };

export function PairingForm({ dog }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const [previousCollar] = useState(dog.collar);
  const typedClaim = useClaimCollar();
  const scannedClaim = useClaimCollar();
  const form = useForm({
    defaultValues: { dogId: dog.id, serial: '' },
    resolver: zodResolver(collarEndpoints.claimCollar.body),
  });

  function handlePaired(): void {
    showSuccessToast(t('pair.paired'));
    showDogOnMap(dog.id);
  }

  function handleScan(qrPayload: string): void {
    form.clearErrors();
    scannedClaim.mutate({ dogId: dog.id, qrPayload }, { onSuccess: handlePaired });
  }

  const submitForm = useFormSubmit(form, (claim) => {
    scannedClaim.reset();
    return typedClaim.mutateAsync(claim, { onSuccess: handlePaired });
  });

  const skipButton = !previousCollar && (
    <Button isCompact label={t('pair.skip')} onPress={() => showDogOnMap(dog.id)} variant="plain" />
  );
  const footer = (
    <>
      <ErrorBanner error={scannedClaim.error} />
      <FormErrorBanner control={form.control} />
      <Button
        isBusy={typedClaim.isPending}
        isDisabled={scannedClaim.isPending}
        label={t('pair.submit')}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer} header={<TitleBar action={skipButton} title={t('pair.title')} />}>
      <QrScanner isBusy={scannedClaim.isPending} onScan={handleScan}>
        <View style={styles.instructions}>
          <Text isCentered role="heading" variant="title">
            {t('pair.heading', { name: dog.name })}
          </Text>
          <Text isCentered isSecondary>
            {t('pair.message')}
          </Text>
        </View>
        {previousCollar && (
          <Banner
            icon="swap-horizontal-outline"
            isStatic
            message={t('pair.replaceNote', { serial: previousCollar.serial })}
            tone="rest"
          />
        )}
      </QrScanner>
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        enterKeyHint="done"
        icon="barcode-outline"
        label={t('pair.serial')}
        name="serial"
        onSubmitEditing={submitForm}
        placeholder={t('pair.serialPlaceholder')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ instructions: { gap: spacing.xs } });
