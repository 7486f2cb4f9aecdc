import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Beacon,
  type BeaconCreation,
  beaconCreationSchema,
  beaconModeSchema,
  MAX_BEACON_RADIUS_M,
  MIN_BEACON_RADIUS_M,
} from '@roamwell/contracts/beacons';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/src/components/feedback/ConfirmDialog';
import { showErrorToast, showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { FormSubmit } from '@/src/components/ui/FormSubmit';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { ListRow } from '@/src/components/ui/ListRow';
import { Slider } from '@/src/components/ui/Slider';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { formatDistance } from '@/src/utils/formatUnits';
import { navigateBack } from '@/src/utils/navigateBack';

import { useDeleteBeacon, useSaveBeacon } from '../hooks/useBeacons';
import { MODE_APPEARANCES } from '../utils/modeAppearances';

const NEW_BEACON: BeaconCreation = { serial: '', name: '', mode: 'keepAway', radiusM: 2 };

/** Without `beacon`, the form adds one. */
type Props = { title: string; beacon?: Beacon };

export function BeaconForm({ title, beacon }: Props): ReactElement {
  const { t } = useTranslation('beacons');
  const { units } = useAccount().user;
  const saveBeacon = useSaveBeacon(beacon?.id);
  const deleteBeacon = useDeleteBeacon();
  const { serial, name, mode, radiusM } = beacon ?? NEW_BEACON;
  const form = useForm<BeaconCreation>({
    defaultValues: { serial, name, mode, radiusM },
    resolver: zodResolver(beaconCreationSchema),
  });
  const { control, formState } = form;
  const modeField = useController({ control, name: 'mode' }).field;
  const radiusField = useController({ control, name: 'radiusM' }).field;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function closeForm(message: string): void {
    releaseGuard();
    showSuccessToast(message);
    navigateBack();
  }

  const submitForm = useFormSubmit(form, (values) =>
    saveBeacon.mutateAsync(values).then(() => closeForm(t('form.saved'))),
  );

  async function requestDeletion(beaconId: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
    });
    if (!isConfirmed) return;
    deleteBeacon.mutate(beaconId, {
      onSuccess: () => closeForm(t('deletion.done')),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen
      footer={<FormSubmit control={control} onSubmit={submitForm} />}
      header={<TitleBar title={title} />}
    >
      {beacon ? (
        <ListRow icon="barcode-outline" subtitle={t('form.serial')} title={serial} tone="neutral" />
      ) : (
        <FormTextField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          control={control}
          enterKeyHint="next"
          hint={t('form.serialHint')}
          icon="barcode-outline"
          label={t('form.serial')}
          name="serial"
          onSubmitEditing={() => form.setFocus('name')}
        />
      )}
      <FormTextField
        autoComplete="off"
        control={control}
        enterKeyHint="done"
        icon="pricetag-outline"
        label={t('form.name')}
        name="name"
        placeholder={t('form.namePlaceholder')}
      />
      <ChoiceGroup
        choices={beaconModeSchema.options.map((value) => ({
          value,
          icon: MODE_APPEARANCES[value].icon,
          label: t(`modes.${value}`),
        }))}
        hint={t(`form.modeHints.${modeField.value}`)}
        label={t('form.mode')}
        onChange={modeField.onChange}
        value={modeField.value}
      />
      <Slider
        label={t('form.radius')}
        max={MAX_BEACON_RADIUS_M}
        min={MIN_BEACON_RADIUS_M}
        onChange={radiusField.onChange}
        value={radiusField.value}
        valueText={formatDistance(radiusField.value, units)}
      />
      {beacon && (
        <Button
          icon="trash-outline"
          isBusy={deleteBeacon.isPending}
          label={t('deletion.action')}
          onPress={() => requestDeletion(beacon.id)}
          variant="destructive"
        />
      )}
    </Screen>
  );
}
