import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppServices } from '@/src/services/appServices';

type Props = { eventId: string; message: string };

function playHaptics(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

/** Speaks `message` once per event, and vibrates for the event and for its repeated alert. */
export function DangerAnnouncement({ eventId, message }: Props): null {
  const { pushGateway } = useAppServices();
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    announceMessage();
    playHaptics();
    return pushGateway.onReceive(({ kind, payload, isRepeat }) => {
      if (isRepeat && kind === 'danger' && payload.eventId === eventId) playHaptics();
    });
  }, [eventId, pushGateway]);
  return null;
}
