import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/ui/Text';

type Props = { eventId: string; message: string };

/** A live region of its own, since one around the banner would speak every tick of the countdown. */
export function DangerAnnouncement({ eventId, message }: Props): ReactElement {
  return (
    <Text key={eventId} role="alert" style={styles.hidden}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  hidden: { height: 1, overflow: 'hidden', position: 'absolute', width: 1 },
});
