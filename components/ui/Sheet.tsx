import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseIcon } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { BRAND_COLORS, CONTENT_COLUMN, RADII, SCREEN_PADDING } from './theme';

type SheetProps = PropsWithChildren<{ title: string }>;

/** The frame of a screen that the navigator presents as a transparent modal. */
export function Sheet({ title, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const sheetStyle = {
    backgroundColor: colors.page,
    borderColor: colors.hairline,
    marginTop: insets.top + SCREEN_PADDING,
    paddingBottom: insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={StyleSheet.absoluteFill}
      />
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, sheetStyle]}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <RoundButton
            icon={CloseIcon}
            label="Close"
            background="field"
            onPress={navigation.goBack}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: BRAND_COLORS.scrim },
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SCREEN_PADDING, paddingBottom: 0 },
  title: { flex: 1 },
  content: { gap: 12, padding: SCREEN_PADDING, paddingTop: 8 },
});
