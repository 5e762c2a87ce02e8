import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING } from './theme';

/** One row of chips that scrolls to the screen's edges from inside a padded parent. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 2 },
});
