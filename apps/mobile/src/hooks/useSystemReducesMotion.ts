import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Requested before the first render, because a later answer renders the whole app again.
let initialValue = false;
const initialRequest = AccessibilityInfo.isReduceMotionEnabled().then(
  (isEnabled) => (initialValue = isEnabled),
);

export function useSystemReducesMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(initialValue);
  useEffect(() => {
    void initialRequest.then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
