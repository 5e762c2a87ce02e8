import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

type LiveRegionProps = ViewProps & { message: string | undefined };

/** Has a screen reader speak changes to its content without moving the reader's focus. */
export function LiveRegion({ message, ...viewProps }: LiveRegionProps) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  // `aria-live` does not prevent view flattening, and Android announces nothing for a flattened view.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
