import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

import type { FenceForm } from '../../hooks/useFenceForm';
import { ParentPicker } from './ParentPicker';
import { useFontScale } from '@/src/components/ui/FontScaleLimit';

const SWITCH_LABEL_WIDTH = 66;
const SWITCH_TRACK_WIDTH = 62;

type Props = { form: FenceForm; onSave: () => void };

/** Has the same height for both types, so that a change of type does not move the map. */
export function DetailsPanel({ form, onSave }: Props): ReactElement {
  const { t } = useTranslation(['fences', 'common']);
  const fontScale = useFontScale();
  return (
    <View>
      <ChoiceGroup
        choices={[
          { value: 'safe', label: t('types.safe'), icon: 'shield-checkmark-outline' },
          { value: 'restricted', label: t('types.restricted'), icon: 'ban-outline' },
        ]}
        isLabelHidden
        label={t('editor.type')}
        onChange={form.setType}
        value={form.type}
      />
      <View style={styles.optionsRow}>
        <View style={styles.fill}>
          {form.type === 'safe' ? (
            <Text isSecondary variant="caption">
              {t('editor.safeHint')}
            </Text>
          ) : (
            <ParentPicker
              onChange={form.setParentId}
              parentId={form.parentId}
              safeFences={form.safeFences}
            />
          )}
        </View>
        <View style={{ width: SWITCH_LABEL_WIDTH * fontScale + SWITCH_TRACK_WIDTH }}>
          <SwitchRow onChange={form.setEnabled} title={t('editor.enabled')} value={form.enabled} />
        </View>
      </View>
      <View style={styles.saveRow}>
        <View style={styles.fill}>
          <FormTextField
            control={form.control}
            icon="create-outline"
            isLabelHidden
            label={t('editor.name')}
            name="name"
            placeholder={t('editor.name')}
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
        <Button
          isDisabled={form.isSaving}
          label={t('common:save')}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  optionsRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  saveButton: { minWidth: '28%' },
  saveRow: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
});
