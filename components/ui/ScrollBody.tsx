import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, SCREEN_PADDING } from './theme';

/** Leaves room for a field's error and its submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

type ScrollBodyProps = PropsWithChildren<{ centered?: boolean; hasTextInput?: boolean }>;

export function ScrollBody({ centered = false, hasTextInput = false, children }: ScrollBodyProps) {
  const contentStyle = [styles.content, centered && styles.centered];
  if (hasTextInput) {
    return (
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    );
  }
  // Focusable, so a keyboard can scroll content that has no controls.
  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, padding: SCREEN_PADDING },
  centered: { justifyContent: 'center' },
});
