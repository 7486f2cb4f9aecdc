import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

type AnnouncerProps = { text: string; isAnnouncedOnMount: boolean };

/** iOS has no live regions. */
function VoiceOverAnnouncer({ text, isAnnouncedOnMount }: AnnouncerProps): null {
  // Other tabs and covered screens stay mounted.
  const isFocused = useIsFocused();
  const previousTextRef = useRef(isAnnouncedOnMount ? '' : text);
  useEffect(() => {
    // Queued, so that it does not interrupt a Danger announcement.
    if (text && text !== previousTextRef.current && isFocused)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    previousTextRef.current = text;
  }, [text, isFocused]);
  return null;
}

type Props = ViewProps & {
  /** The text in `children`. Empty parts are left out. */
  textParts: (string | null | undefined)[];
};

/** A view whose changes a screen reader announces. With a `role`, so is its first content. */
export function LiveRegion({ textParts, children, ...props }: Props): ReactElement {
  // A flattened view has no native children, so Android would see no change in it.
  return (
    <View aria-live="polite" collapsable={false} {...props}>
      {children}
      {Platform.OS === 'ios' && (
        <VoiceOverAnnouncer
          isAnnouncedOnMount={props.role !== undefined}
          text={textParts.filter(Boolean).join('. ')}
        />
      )}
    </View>
  );
}
