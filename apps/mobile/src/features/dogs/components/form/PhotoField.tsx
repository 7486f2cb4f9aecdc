import { type Dog, MAX_PHOTO_BYTES } from '@roamwell/contracts/dogs';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { radius, spacing } from '@/src/theme';

import type { PhotoChange } from '../../hooks/useDogChanges';
import { DogAvatar } from '../DogAvatar';

const PREVIEW_SIZE = 96;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  allowsEditing: true,
  aspect: [1, 1],
  mediaTypes: 'images',
  // The server does not read HEIC, so iOS converts it.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.6,
};

type Props = {
  dog: Pick<Dog, 'id' | 'photoUrl'>;
  change: PhotoChange | null;
  onChange: (change: PhotoChange | null) => void;
};

export function PhotoField({ dog, change, onChange }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const [error, setError] = useState('');
  const pickedUri = change === 'removal' ? undefined : change?.uri;
  const photoUrl = change ? null : dog.photoUrl;
  const hasPhoto = Boolean(pickedUri ?? photoUrl);

  async function pickPhoto(launchPicker: typeof ImagePicker.launchCameraAsync): Promise<void> {
    setError('');
    const result = await launchPicker(PICKER_OPTIONS).catch(() => null);
    if (result?.canceled) return;
    const asset = result?.assets[0];
    // A browser reports a width of 0 for a file that it cannot decode.
    if (!asset || (asset.file && asset.width === 0)) setError(t('photo.unreadable'));
    else if ((asset.fileSize ?? 0) <= MAX_PHOTO_BYTES) onChange(asset);
    else setError(t('photo.tooLarge', { megabytes: MAX_PHOTO_BYTES / 2 ** 20 }));
  }

  async function takePhoto(): Promise<void> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) await pickPhoto(ImagePicker.launchCameraAsync);
    else setError(t('photo.cameraDenied'));
  }

  return (
    <View style={styles.field}>
      {pickedUri ? (
        <Image accessibilityLabel={t('photo.title')} source={pickedUri} style={styles.preview} />
      ) : (
        <DogAvatar dog={{ id: dog.id, photoUrl }} size={PREVIEW_SIZE} />
      )}
      <View style={styles.actions}>
        <Button
          icon="image-outline"
          isCompact
          label={t(hasPhoto ? 'photo.change' : 'photo.add')}
          onPress={() => pickPhoto(ImagePicker.launchImageLibraryAsync)}
          variant="secondary"
        />
        {/* A browser's file chooser offers the camera itself. */}
        {Platform.OS !== 'web' && (
          <IconButton icon="camera-outline" label={t('photo.camera')} onPress={takePhoto} />
        )}
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            label={t('photo.remove')}
            onPress={() => onChange(dog.photoUrl ? 'removal' : null)}
          />
        )}
      </View>
      {!!error && (
        <LiveRegion role="alert" textParts={[error]}>
          <Text isCentered tone="error" variant="caption">
            {error}
          </Text>
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, justifyContent: 'center' },
  field: { alignItems: 'center', gap: spacing.md },
  preview: { borderRadius: radius.full, height: PREVIEW_SIZE, width: PREVIEW_SIZE },
});
