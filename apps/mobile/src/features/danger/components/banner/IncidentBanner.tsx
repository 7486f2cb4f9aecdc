import type { Dog } from '@roamwell/contracts/dogs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Touchable } from '@/src/components/ui/Touchable';
import { DogAvatar } from '@/src/features/dogs/components/DogAvatar';
import { spacing, useColors } from '@/src/theme';

import type { LiveIncident } from '../../utils/liveIncident';
import { IncidentHeadline, PHASE_TONES } from '../IncidentHeadline';

type Props = {
  dog: Pick<Dog, 'id' | 'name' | 'photoUrl'>;
  liveIncident: LiveIncident;
  /** Offered only once Danger has ended. */
  onDismiss: () => void;
};

export function IncidentBanner({ dog, liveIncident, onDismiss }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const colors = useColors();
  const { phase, incidentId } = liveIncident;
  const backgroundColor = colors.tones[PHASE_TONES[phase]].background;
  return (
    <View style={[styles.banner, { backgroundColor, borderBottomColor: colors.background }]}>
      <Touchable
        aria-label={t('banner.label', { headline: t(`headlines.${phase}`), name: dog.name })}
        onPress={() => router.push(`/incidents/${incidentId}`)}
        style={styles.button}
        testID="incident-banner"
      >
        <DogAvatar dog={dog} size={38} />
        <IncidentHeadline dogName={dog.name} liveIncident={liveIncident} />
        {phase === 'danger' && <Icon name="chevron-forward" tone="danger" />}
      </Touchable>
      {phase !== 'danger' && (
        <IconButton
          icon="close"
          label={t('banner.dismiss', { name: dog.name })}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingRight: spacing.sm,
  },
  button: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 10, paddingLeft: spacing.lg },
});
