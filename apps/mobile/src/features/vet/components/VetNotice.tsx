import type { Dog } from '@roamwell/contracts/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/feedback/Banner';
import { Button } from '@/src/components/ui/Button';
import { radius, spacing, useColors } from '@/src/theme';

import { getVetAction } from '../utils/getVetAction';

const APPEARANCES = {
  emergency: { icon: 'medkit', tone: 'error', buttonVariant: 'danger' },
  today: { icon: 'medkit-outline', tone: 'warning', buttonVariant: 'primary' },
  monitor: { icon: 'eye-outline', tone: 'primary', buttonVariant: null },
} as const;

type Props = {
  dog: Pick<Dog, 'name' | 'vetPhone'>;
  urgency: keyof typeof APPEARANCES;
};

/** Says how soon a dog needs a vet, with a button that reaches one. It needs no network. */
export function VetNotice({ dog, urgency }: Props): ReactElement {
  const { t } = useTranslation('vet');
  const { icon, tone, buttonVariant } = APPEARANCES[urgency];
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View style={[styles.notice, { backgroundColor }]} testID="vet-notice">
      <Banner
        icon={icon}
        message={t(`notices.${urgency}.message`, { name: dog.name })}
        title={t(`notices.${urgency}.title`)}
        tone={tone}
      />
      {buttonVariant && (
        <Button {...getVetAction(dog)} isCompact style={styles.button} variant={buttonVariant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.md, marginHorizontal: spacing.md },
  notice: { borderRadius: radius.lg },
});
