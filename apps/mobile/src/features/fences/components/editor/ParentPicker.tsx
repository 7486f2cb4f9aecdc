import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { spacing } from '@/src/theme';

import type { LocalFence } from '../../utils/mergeFences';

type Props = {
  safeFences: LocalFence[];
  parentId: string | null;
  onChange: (parentId: string) => void;
};

export function ParentPicker({ safeFences, parentId, onChange }: Props): ReactElement {
  const { t } = useTranslation('fences', { keyPrefix: 'editor' });
  const [isOpen, setIsOpen] = useState(false);
  if (safeFences.length === 0) {
    return (
      <Text tone="warning" variant="caption">
        {t('noSafeFence')}
      </Text>
    );
  }

  const parent = safeFences.find(({ id }) => id === parentId);
  const label = parent ? t('parentValue', { name: parent.name }) : t('noParent');
  return (
    <>
      <Touchable
        aria-label={`${t('parent')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text numberOfLines={2} style={styles.label} tone="primary" variant="label">
          {label}
        </Text>
        <Icon name="chevron-down" size={16} tone="primary" />
      </Touchable>
      {isOpen && (
        <ModalSheet onClose={() => setIsOpen(false)} title={t('parent')}>
          <Text isSecondary>{t('parentHint')}</Text>
          <ChoiceGroup
            choices={safeFences.map(({ id, name }) => ({ value: id, label: name }))}
            isLabelHidden
            label={t('parent')}
            onChange={(id) => {
              onChange(id);
              setIsOpen(false);
            }}
            value={parentId}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  label: { flexShrink: 1 },
});
