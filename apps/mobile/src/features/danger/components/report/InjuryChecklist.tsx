import { type InjurySign, injurySignSchema } from '@roamwell/contracts/incidents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { spacing } from '@/src/theme';

type CheckboxProps = { label: string; isChecked: boolean; onPress: () => void };

function CheckboxRow({ label, isChecked, onPress }: CheckboxProps): ReactElement {
  return (
    <Touchable aria-checked={isChecked} onPress={onPress} role="checkbox" style={styles.row}>
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isChecked ? 'primary' : undefined}
      />
      <Text style={styles.label} variant={isChecked ? 'strong' : 'body'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `signs` is null while the dog is unchecked, and empty for "None of these". */
type Props = { signs: InjurySign[] | null; onChange: (signs: InjurySign[]) => void };

export function InjuryChecklist({ signs, onChange }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const isChecked = (sign: InjurySign): boolean => signs?.includes(sign) ?? false;
  function toggleSign(toggledSign: InjurySign): void {
    onChange(injurySignSchema.options.filter((sign) => isChecked(sign) !== (sign === toggledSign)));
  }
  return (
    <ListCard>
      {injurySignSchema.options.map((sign) => (
        <CheckboxRow
          isChecked={isChecked(sign)}
          key={sign}
          label={t(`review.signs.${sign}`)}
          onPress={() => toggleSign(sign)}
        />
      ))}
      <CheckboxRow
        isChecked={signs?.length === 0}
        label={t('review.noSigns')}
        onPress={() => onChange([])}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 11 },
});
