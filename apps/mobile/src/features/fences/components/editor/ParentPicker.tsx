import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/src/components/layout/ModalSheet';
import { ListCard } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { RadioRow } from '@/src/components/ui/RadioRow';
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
          <View aria-label={t('parent')} role="radiogroup">
            <ListCard>
              {safeFences.map(({ id, name }) => (
                <RadioRow
                  isSelected={id === parentId}
                  key={id}
                  onSelect={() => {
                    onChange(id);
                    setIsOpen(false);
                  }}
                  title={name}
                />
              ))}
            </ListCard>
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  label: { flexShrink: 1 },
});
