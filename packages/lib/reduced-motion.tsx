import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
// eslint-disable-next-line no-restricted-imports
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

/** Undefined until the setting changes. Reanimated reads it only at launch. */
const ChangedSettingContext = createContext<boolean | undefined>(undefined);

/** The current value of the system's Reduce Motion setting. */
export function useIsMotionReduced(): boolean {
  const wasReducedAtLaunch = useReducedMotion();
  return useContext(ChangedSettingContext) ?? wasReducedAtLaunch;
}

/** Passes each change of the setting to `useIsMotionReduced` and to Reanimated's animations. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isReduced, setIsReduced] = useState<boolean>();

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ChangedSettingContext value={isReduced}>
      {isReduced !== undefined && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ChangedSettingContext>
  );
}
