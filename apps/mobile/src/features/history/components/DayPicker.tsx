import { dateSchema } from '@roamwell/contracts/common';
import { addDays } from '@roamwell/domain/health';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/src/components/ui/DateField';
import { IconButton } from '@/src/components/ui/IconButton';
import { spacing } from '@/src/theme';

type Props = { date: string; today: string; onChange: (date: string) => void };

export function DayPicker({ date, today, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  // A browser reports each keystroke, so its field passes through dates such as 0002-01-07.
  const [invalidDate, setInvalidDate] = useState<string>();

  function selectDate(nextDate: string): void {
    const isValid = dateSchema.safeParse(nextDate).success && nextDate <= today;
    setInvalidDate(isValid ? undefined : nextDate);
    if (isValid) onChange(nextDate);
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateField
          error={invalidDate === undefined ? undefined : t('day.invalid')}
          isLabelHidden
          label={t('day.date')}
          maxDate={today}
          onChange={selectDate}
          value={invalidDate ?? date}
        />
      </View>
      <IconButton
        icon="chevron-back"
        label={t('day.previous')}
        onPress={() => selectDate(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-forward"
        isDisabled={date >= today}
        label={t('day.next')}
        onPress={() => selectDate(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: spacing.xs },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
