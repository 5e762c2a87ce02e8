import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStoreState } from './StoreContext';

const CalmContext = createContext(true);

export function CalmProvider({ children }: PropsWithChildren) {
  const calmCelebrations = useStoreState((state) => state.settings.calmCelebrations);
  // True until the system answers, so nothing moves for a user who has asked for that.
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <CalmContext value={calmCelebrations || isMotionReduced}>{children}</CalmContext>;
}

/** True with the system's reduced motion or the "Calm celebrations" setting. */
export function useIsCalm(): boolean {
  return useContext(CalmContext);
}
