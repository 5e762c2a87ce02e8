import { StyleSheet, View } from 'react-native';

import { CloseIcon } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';
import { useCurrentToast, useToast } from '@/context/ToastContext';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';
import { RoundButton } from './RoundButton';
import { CONTENT_COLUMN, MIN_TARGET_SIZE, RADII } from './theme';
import { Touchable } from './Touchable';

export function ToastStrip() {
  const colors = useColors();
  const toast = useCurrentToast();
  const { dismissToast } = useToast();

  function undoAction() {
    dismissToast();
    toast?.onUndo?.();
  }

  return (
    <LiveRegion message={toast?.message} style={styles.anchor}>
      {toast && (
        <View style={[styles.strip, { backgroundColor: colors.brand }]}>
          <AppText variant="caption" color="white" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.onUndo && (
            <Touchable onPress={undoAction} style={styles.undo}>
              <AppText variant="heading" color="fuzz">
                Undo
              </AppText>
            </Touchable>
          )}
          <RoundButton
            icon={CloseIcon}
            label="Dismiss"
            color="mutedOnNavy"
            onPress={dismissToast}
          />
        </View>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 8, right: 8, bottom: 8, pointerEvents: 'box-none' },
  strip: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: 6 },
  undo: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 10 },
});
