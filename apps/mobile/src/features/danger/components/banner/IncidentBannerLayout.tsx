import type { Dog } from '@roamwell/contracts/dogs';
import { usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { setToastOffset } from '@/src/components/feedback/Toasts';
import { suppressToasts } from '@/src/features/alerts/services/alertPresenter';
import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useServerNow } from '@/src/hooks/useServerNow';
import { getServerNowMs } from '@/src/services/serverClock';
import { useColors } from '@/src/theme';

import { BannerHeightContext } from '../../hooks/useBannerHeight';
import { useOpenIncidents } from '../../hooks/useIncidents';
import { getLiveIncident, type LiveIncident, type ZoneStatus } from '../../utils/liveIncident';
import { PHASE_TONES } from '../IncidentHeadline';
import { DangerAnnouncement } from './DangerAnnouncement';
import { IncidentBanner } from './IncidentBanner';

/** Two banners and part of a third, which shows that the list scrolls. */
const MAX_LIST_HEIGHT = 148;

type BannerDog = Pick<Dog, 'id' | 'name' | 'photoUrl'> & ZoneStatus;
type BannerItem = { dog: BannerDog; liveIncident: LiveIncident };

/** Leaves the position out, so that a fix does not render the banners. */
function selectBannerDogs(dogs: Dog[]): BannerDog[] {
  return dogs.map(({ id, name, photoUrl, status: { danger, zoneState, hasSafeFence } }) => ({
    id,
    name,
    photoUrl,
    danger,
    zoneState,
    hasSafeFence,
  }));
}

function useBannerItems(): BannerItem[] {
  const { data: incidents } = useOpenIncidents();
  const nowMs = useServerNow();
  return useDogSelection(selectBannerDogs).flatMap((dog) => {
    const incident = incidents?.find(({ id, dogId }) =>
      dog.danger ? id === dog.danger.incidentId : dogId === dog.id,
    );
    const liveIncident = getLiveIncident(dog, incident, nowMs);
    return liveIncident ? { dog, liveIncident } : [];
  });
}

function suppressDangerToasts(): () => void {
  return suppressToasts(
    ({ kind, payload, isRepeat }) =>
      kind === 'danger' &&
      !isRepeat &&
      !payload.isPast &&
      Date.parse(payload.endsAt) > getServerNowMs(),
  );
}

/** Puts a banner per live incident above `children`, and takes over their top inset meanwhile. */
export function IncidentBannerLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('danger');
  const colors = useColors();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const [listSize, handleListLayout] = useLayoutSize();
  const [dismissedEventIds, setDismissedEventIds] = useState<string[]>([]);
  useEffect(() => suppressDangerToasts(), []);

  const items = useBannerItems();
  const dangerItems = items.filter(({ liveIncident }) => liveIncident.phase === 'danger');
  const awayItems = items.filter(
    ({ liveIncident: { phase, eventId } }) =>
      phase !== 'danger' && !dismissedEventIds.includes(eventId),
  );
  // An incident's own screen has the same headline as its header.
  const visibleItems = [...dangerItems, ...awayItems].filter(
    ({ liveIncident }) => pathname !== `/incidents/${liveIncident.incidentId}`,
  );
  const topPhase = visibleItems.at(0)?.liveIncident.phase;

  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const listHeight = topPhase && listSize ? listSize.height : 0;
  useEffect(() => {
    setToastOffset(listHeight);
    return () => setToastOffset(0);
  }, [listHeight]);

  return (
    <View style={styles.layout}>
      {dangerItems.map(({ dog, liveIncident: { eventId } }) => (
        <DangerAnnouncement
          eventId={eventId}
          key={dog.id}
          message={t('banner.announcement', { name: dog.name })}
        />
      ))}
      {topPhase === 'danger' && <StatusBar style="light" />}
      {topPhase && (
        <View
          style={{
            backgroundColor: colors.tones[PHASE_TONES[topPhase]].background,
            paddingTop: insets.top,
          }}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="always"
            onLayout={handleListLayout}
            style={styles.list}
          >
            {visibleItems.map((item) => (
              <IncidentBanner
                {...item}
                key={item.dog.id}
                onDismiss={() =>
                  setDismissedEventIds([...dismissedEventIds, item.liveIncident.eventId])
                }
              />
            ))}
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={topPhase ? insetsBelowBanner : insets}>
        <BannerHeightContext value={listHeight}>{children}</BannerHeightContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 }, list: { maxHeight: MAX_LIST_HEIGHT } });
