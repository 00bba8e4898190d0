import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 4500;

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  action?: ToastAction;
  message: string;
  isError: boolean;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action, isError: false } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } });
}

function ToastButton({ label, onPress }: ToastAction): ReactElement {
  function handlePress(): void {
    hideToast();
    onPress();
  }

  return (
    <Touchable className="-my-3 -mr-2 h-11 justify-center px-2" onPress={handlePress}>
      <Text variant="strong" className="font-body-bold text-accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** Shows the current toast above screens and sheets, at the top, clear of keypad and keyboard. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) {
    return null;
  }

  return (
    <TrueSheetOverlay>
      <Animated.View
        entering={FadeInUp.duration(180)}
        style={{
          alignSelf: 'center',
          maxWidth: '100%',
          pointerEvents: toast.action ? 'auto' : 'none',
        }}
      >
        <View className="items-center px-4" style={{ paddingTop: insets.top + 8 }}>
          <View
            role="alert"
            className="min-h-12 max-w-full flex-row items-center gap-2.5 rounded-3xl border border-panel-border bg-panel px-4 py-3"
          >
            <Icon
              source={toast.isError ? CircleAlert : CircleCheck}
              color={toast.isError ? 'panel-error' : 'panel-foreground'}
              size={20}
            />
            <Text variant="strong" className="shrink text-panel-foreground">
              {toast.message}
            </Text>
            {toast.action && <ToastButton {...toast.action} />}
          </View>
        </View>
      </Animated.View>
    </TrueSheetOverlay>
  );
}
