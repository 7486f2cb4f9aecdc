import type { CommandKind } from '@roamwell/contracts/commands';
import { MAX_INTENSITY, MIN_INTENSITY, requiresIntensity } from '@roamwell/contracts/feedback';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { Slider } from '@/src/components/ui/Slider';

type Props = {
  dogName: string;
  kind: CommandKind;
  intensity: number | undefined;
  /** Why Static cannot be chosen, or null when it can. */
  staticRefusal: string | null;
  onChange: (intensity: number) => void;
};

/** The intensity slider and the Static safety notes, for a command or for fence feedback. */
export function IntensityFields({
  dogName,
  kind,
  intensity = MIN_INTENSITY,
  staticRefusal,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('dogs', { keyPrefix: 'feedback' });
  const hasIntensity = requiresIntensity(kind);
  return (
    <>
      {kind !== 'recall' && kind !== 'stay' && (
        <Slider
          hint={hasIntensity ? t('intensityHint', { name: dogName }) : undefined}
          isDisabled={!hasIntensity}
          label={t('intensity')}
          max={MAX_INTENSITY}
          min={MIN_INTENSITY}
          onChange={onChange}
          value={intensity}
          valueText={
            hasIntensity ? t('intensityValue', { intensity, max: MAX_INTENSITY }) : t('noIntensity')
          }
        />
      )}
      {staticRefusal !== null && (
        <Banner icon="shield-outline" isStatic message={staticRefusal} tone="neutral" />
      )}
      {kind === 'static' && (
        <Banner icon="warning-outline" message={t('regionalBan')} tone="warning" />
      )}
    </>
  );
}
