import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { getErrorMessage } from '@/src/services/apiError';
import { shadow, spacing } from '@/src/theme';

import { Banner, type BannerProps } from './Banner';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

/** Clears the header, so that a toast never covers Back or the bell. */
const TOP_OFFSET = 60;

export function hideToast(): void {
  Toast.hide();
}

export function showToast({ action, ...banner }: BannerProps, durationMs = 4000): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      hideToast();
      action.onPress();
    },
  };
  Toast.show({
    type: 'banner',
    props: { ...banner, action: dismissingAction },
    visibilityTime: durationMs,
  });
  AccessibilityInfo.announceForAccessibility(
    [banner.title, banner.message].filter(Boolean).join('. '),
  );
}

export function showSuccessToast(title: string): void {
  showToast({ tone: 'safe', icon: 'checkmark-circle-outline', title }, 2500);
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', icon: 'alert-circle-outline', title: getErrorMessage(error) }, 6000);
}

const useToastOffsetStore = create(() => ({ offset: 0 }));

/** Moves toasts down by `offset`, the height of whatever pushes the screens' headers down. */
export function setToastOffset(offset: number): void {
  useToastOffsetStore.setState({ offset });
}

function ToastBanner(props: BannerProps): ReactElement {
  const { offset } = useToastOffsetStore();
  // On phones, `showToast` announces it.
  return (
    <FontScaleLimit>
      <Banner
        {...props}
        isStatic={Platform.OS !== 'web'}
        style={[styles.toast, { marginTop: offset }]}
      />
    </FontScaleLimit>
  );
}

const toastConfig: ToastConfig = {
  banner: ({ props, isVisible }) => isVisible && <ToastBanner {...(props as BannerProps)} />,
};

/** Mounted once, at the root. */
export function Toasts(): ReactElement {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.md, ...shadow.floating },
});
