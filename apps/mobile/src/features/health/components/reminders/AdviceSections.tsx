import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { getVetAction } from '@/src/features/vet/utils/getVetAction';
import { spacing } from '@/src/theme';

type Props = { reminder: HealthReminder; vetPhone: string | null };

export function AdviceSections({ reminder: { signs, vetAdvice }, vetPhone }: Props): ReactElement {
  const { t } = useTranslation('health');
  return (
    <>
      <Section title={t('reminders.signs')}>
        <Card role="list">
          {signs.map((sign) => (
            <View key={sign} role="listitem" style={styles.sign}>
              <Icon name="eye-outline" tone="primary" />
              <Text style={styles.signText}>{sign}</Text>
            </View>
          ))}
        </Card>
      </Section>
      <Section title={t('reminders.vetAdvice')}>
        <Card>
          <Text>{vetAdvice}</Text>
          <Text isSecondary variant="caption">
            {t('reminders.disclaimer')}
          </Text>
          <Button {...getVetAction({ vetPhone })} />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', gap: spacing.md },
  signText: { flex: 1 },
});
