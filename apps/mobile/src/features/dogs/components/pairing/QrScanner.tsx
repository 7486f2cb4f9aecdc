import { parseSerial } from '@roamwell/contracts/collarSerials';
import { useCameraPermissions } from 'expo-camera';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Platform, StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Banner } from '@/src/components/feedback/Banner';
import { Button } from '@/src/components/ui/Button';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';

import { prepareQrDecoder } from '../../services/prepareQrDecoder';
import { Viewfinder } from './Viewfinder';

type ScannerState =
  'idle' | 'starting' | 'scanning' | 'cameraDenied' | 'cameraUnavailable' | 'foreignCode';

type Props = PropsWithChildren<{ isBusy: boolean; onScan: (payload: string) => void }>;

/** The camera, which starts only on request, with `children` between it and its button. */
export function QrScanner({ isBusy, onScan, children }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const isShortWindow = useIsShortWindow();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<ScannerState>('idle');

  async function startCamera(): Promise<ScannerState> {
    if (!(await requestPermission()).granted) return 'cameraDenied';
    await prepareQrDecoder();
    return 'scanning';
  }

  function handleStart(): void {
    Keyboard.dismiss();
    setState('starting');
    startCamera().then(setState, () => setState('cameraUnavailable'));
  }

  function handleScan(payload: string): void {
    // Another product's code can hold a secret, such as a Wi-Fi password, so it is not sent.
    const isCollarCode = parseSerial(payload) !== null;
    setState(isCollarCode ? 'idle' : 'foreignCode');
    if (isCollarCode) onScan(payload);
  }

  if (state === 'scanning') {
    return (
      <>
        <Viewfinder onError={() => setState('cameraUnavailable')} onScan={handleScan} />
        {children}
        <Button label={t('pair.stopScan')} onPress={() => setState('idle')} variant="neutral" />
      </>
    );
  }
  const canOpenSettings = state === 'cameraDenied' && Platform.OS !== 'web';
  return (
    <>
      <View style={styles.illustration}>
        <DogIllustration scene="collar" width={isShortWindow ? 120 : 220} />
      </View>
      {children}
      <Button
        icon="qr-code-outline"
        isBusy={isBusy || state === 'starting'}
        label={t('pair.scan')}
        onPress={handleStart}
        variant="secondary"
      />
      {state !== 'idle' && state !== 'starting' && (
        <Banner
          action={
            canOpenSettings
              ? { label: t('pair.openSettings'), onPress: () => Linking.openSettings() }
              : undefined
          }
          icon="alert-circle-outline"
          message={t(`pair.${state}.message`)}
          title={t(`pair.${state}.title`)}
          tone="warning"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
