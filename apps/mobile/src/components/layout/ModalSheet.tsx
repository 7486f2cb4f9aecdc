import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusReadinessContext } from '@/src/components/ui/focusReadiness';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, MAX_COLUMN_WIDTH, radius, spacing } from '@/src/theme';
import { FontScaleLimit, MAX_FONT_SIZE_MULTIPLIER } from '@/src/components/ui/FontScaleLimit';

type Props = PropsWithChildren<{
  title: string;
  /** Keeps the greatest height, so that a field stays in place while the content below it changes. */
  isTall?: boolean;
  onClose: () => void;
}>;

/** A dialog at the bottom of the screen, open while mounted. iOS presents only one at a time. */
export function ModalSheet({ title, isTall, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal stays above every screen, including the one that a tapped notification opens.
  const isFocused = useIsFocused();
  // Android opens no keyboard for a field that takes the focus before its dialog is shown.
  const [isFocusReady, setIsFocusReady] = useState(Platform.OS !== 'android');
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={() => setIsFocusReady(true)}
      statusBarTranslucent
      transparent
      visible={isFocused}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} tabIndex={-1} />
        <View style={[styles.sheet, isTall && styles.tallSheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <FontScaleLimit>
              <Text role="heading" style={styles.title} variant="title">
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {/* A sheet scrolls, so the limit of the footer or map that opened it does not apply. */}
            <FontScaleLimit maxScale={MAX_FONT_SIZE_MULTIPLIER}>
              <FocusReadinessContext value={isFocusReady}>{children}</FocusReadinessContext>
            </FontScaleLimit>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'flex-end',
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    maxHeight: '88%',
    maxWidth: MAX_COLUMN_WIDTH,
    width: '100%',
  },
  tallSheet: { flex: 1 },
  title: { flex: 1, paddingTop: spacing.sm },
}));
