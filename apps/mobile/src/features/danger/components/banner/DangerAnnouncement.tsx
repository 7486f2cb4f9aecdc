import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useAppServices } from '@/src/services/appServices';

type Props = { eventId: string; message: string };

/** Speaks `message` once per event, and vibrates for the event and for its repeated alert. */
export function DangerAnnouncement({ eventId, message }: Props): null {
  const { pushGateway } = useAppServices();
  // Muting keeps the speech, which is how a screen reader user notices the banner.
  const isMuted = useAccount().user.mutedAlertKinds.includes('danger');
  const playHaptics = useEffectEvent(() => {
    if (!isMuted) void notificationAsync(NotificationFeedbackType.Error);
  });
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    announceMessage();
    playHaptics();
    const unsubscribe = pushGateway.onReceive(({ kind, payload, isRepeat }) => {
      if (!isRepeat || kind !== 'danger' || payload.eventId !== eventId) return;
      // An event has one repeat, so any further one is a redelivery.
      unsubscribe();
      playHaptics();
    });
    return unsubscribe;
  }, [eventId, pushGateway]);
  return null;
}
