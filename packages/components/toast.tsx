import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDataCurrent } from '@/packages/api/connection-status';
import { useRequiredContext } from '@/packages/lib/use-required-context';

import { Icon } from './ui/icon';
import { Motion } from './ui/motion';
import { Text } from './ui/text';

const TOAST_DURATION_MS = 4000;
/** Points below the status bar. The second clears a header and the offline banner. */
const TOP_OFFSETS = { regular: 8, belowBanner: 96 };
const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

interface Toast {
  message: string;
  kind: keyof typeof ICONS;
}

type ShowToast = (message: string, kind?: Toast['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

/** Draws the current toast over the screens. It reads the connection status from the query client. */
export function ToastOverlay(): ReactNode {
  const toast = use(CurrentToastContext);
  const insets = useSafeAreaInsets();
  const topOffset = useIsDataCurrent() ? TOP_OFFSETS.regular : TOP_OFFSETS.belowBanner;

  if (!toast) return null;
  return (
    <View
      testID="toast"
      className="pointer-events-none absolute inset-x-5"
      style={{ top: insets.top + topOffset }}
    >
      <Motion animation="slideDown">
        <View className="max-w-full flex-row items-center gap-2 self-center rounded-3xl bg-foreground px-4 py-3">
          <Icon name={ICONS[toast.kind]} color="background" />
          <Text
            role="alert"
            variant="label"
            maxFontSizeMultiplier={1.5}
            className="shrink text-background"
          >
            {toast.message}
          </Text>
        </View>
      </Motion>
    </View>
  );
}
