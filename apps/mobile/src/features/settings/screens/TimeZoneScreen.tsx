import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { MessageView } from '@/src/components/feedback/MessageView';
import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { RadioRow } from '@/src/components/ui/RadioRow';
import { TextField } from '@/src/components/ui/TextField';
import { getRegionalSettings } from '@/src/features/auth/utils/getRegionalSettings';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useSetTimeZone } from '@/src/features/household/hooks/useHouseholdChanges';
import { spacing } from '@/src/theme';
import { navigateBack } from '@/src/utils/navigateBack';

import { searchTimeZones, type TimeZoneOption } from '../utils/timeZones';

export function TimeZoneScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'timeZone' });
  const { id: householdId, role, timeZone } = useHousehold();
  const setTimeZone = useSetTimeZone(householdId);
  const [query, setQuery] = useState('');

  function saveOption({ id, title }: TimeZoneOption): void {
    setTimeZone.mutate(id, {
      onSuccess() {
        showSuccessToast(t('saved', { name: title }));
        navigateBack();
      },
    });
  }

  function renderOption({ item }: { item: TimeZoneOption }): ReactElement | null {
    const localTime = DateTime.now().setZone(item.id);
    // This device's zone data can be older than the list. It could not show times in such a zone.
    if (!localTime.isValid) return null;
    return (
      <RadioRow
        isDisabled={role !== 'owner' || setTimeZone.isPending}
        isSelected={item.id === timeZone}
        onSelect={() => saveOption(item)}
        subtitle={t('details', { region: item.region, offset: localTime.toFormat('Z') })}
        title={item.title}
      />
    );
  }

  return (
    <Screen header={<TitleBar title={t('title')} />} isScrollable={false}>
      <View style={styles.search}>
        <TextField
          autoCorrect={false}
          enterKeyHint="search"
          hint={t(`hints.${role}`)}
          icon="search-outline"
          isLabelHidden
          label={t('search')}
          onChangeText={setQuery}
          placeholder={t('search')}
          value={query}
        />
        <ErrorBanner error={setTimeZone.error} />
      </View>
      <FlatList
        contentContainerStyle={styles.list}
        data={searchTimeZones(query, [timeZone, getRegionalSettings().timeZone])}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <MessageView
            illustration={<IconCircle icon="globe-outline" size={72} />}
            message={t('emptyMessage')}
            title={t('emptyTitle')}
          />
        }
        renderItem={renderOption}
        tabIndex={0}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
