import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { spacing, useColors } from '@/src/theme';
import { navigateBack } from '@/src/utils/navigateBack';

import type { LiveIncident } from '../../utils/liveIncident';
import { IncidentHeadline, PHASE_TONES } from '../IncidentHeadline';

type Props = { dogName: string; liveIncident: LiveIncident };

/** A `Screen` header whose color extends under the status bar. */
export function LiveHeader({ dogName, liveIncident }: Props): ReactElement {
  const { t } = useTranslation(['danger', 'common']);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tone = PHASE_TONES[liveIncident.phase];
  const backgroundColor = useColors().tones[tone].background;
  usePageTitle(t(`headlines.${liveIncident.phase}`));
  return (
    <View
      style={[styles.header, { backgroundColor, marginTop: -top, paddingTop: top }]}
      testID="incident-header"
    >
      {isFocused && tone === 'danger' && <StatusBar style="light" />}
      <Touchable aria-label={t('common:back')} onPress={navigateBack} style={styles.backButton}>
        <Icon name="chevron-back" size={23} tone={tone} />
      </Touchable>
      <IncidentHeadline dogName={dogName} liveIncident={liveIncident} />
    </View>
  );
}

const styles = StyleSheet.create({
  backButton: { alignItems: 'center', justifyContent: 'center' },
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
