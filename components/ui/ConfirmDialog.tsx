import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { BRAND_COLORS, RADII } from './theme';

export type Confirmation = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle: string;
};

type ConfirmDialogProps = Confirmation & { onAnswer: (confirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  onAnswer,
}: ConfirmDialogProps) {
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.page, borderColor: colors.hairline }]}
          contentContainerStyle={styles.content}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText style={styles.message}>{message}</AppText>
          <AppButton title={cancelTitle} variant="quiet" onPress={() => onAnswer(false)} />
          <AppButton title={confirmTitle} onPress={() => onAnswer(true)} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 56,
    backgroundColor: BRAND_COLORS.scrim,
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderWidth: 1, borderRadius: RADII.card },
  content: { gap: 8, padding: 20 },
  message: { marginBottom: 8 },
});
