import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { formatDate } from '@/src/utils/formatTime';

import { Button } from './Button';
import type { DateFieldProps } from './DateField.types';
import { Field, useInputFrameStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pickers work in the phone's time zone, whereas `new Date(date)` is midnight UTC. */
function parseLocalDate(date: string | undefined): Date | undefined {
  return date ? DateTime.fromISO(date).toJSDate() : undefined;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation(['common', 'shell']);
  const frameStyles = useInputFrameStyles();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const limits = { minimumDate: parseLocalDate(minDate), maximumDate: parseLocalDate(maxDate) };
  const valueText = value ? formatDate(value) : t('shell:chooseDate');

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(DateTime.fromJSDate(date).toISODate() ?? '');
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = parseLocalDate(value || maxDate) ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        mode: 'date',
        onValueChange: (_event, date) => commitDate(date),
        value: initialDate,
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[frameStyles.frame, !!field.error && frameStyles.invalid]}
      >
        <Icon name="calendar-outline" />
        <Text isSecondary={!value}>{valueText}</Text>
      </Touchable>
      {draftDate && (
        <ModalSheet onClose={() => setDraftDate(null)} title={field.label}>
          <DateTimePicker
            {...limits}
            display="spinner"
            mode="date"
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
            testID="date-picker"
            value={draftDate}
          />
          <Button label={t('done')} onPress={() => commitDate(draftDate)} />
        </ModalSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
