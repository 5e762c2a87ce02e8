import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ImageIcon } from '@/components/icons';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { RoundButton } from '@/components/ui/RoundButton';
import { BRAND_COLORS } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

const SIDE_BUTTON_SIZE = 56;

/** `children` appear above the buttons. */
type CameraControlsProps = PropsWithChildren<{
  isBusy: boolean;
  onShutter: () => void;
  onPick: () => void;
}>;

export function CameraControls({ isBusy, onShutter, onPick, children }: CameraControlsProps) {
  return (
    <ActionFooter ruled={false}>
      {children}
      <View style={styles.buttons}>
        <RoundButton
          icon={ImageIcon}
          label="Choose from library"
          color="white"
          background="translucent"
          size={SIDE_BUTTON_SIZE}
          disabled={isBusy}
          onPress={onPick}
        />
        <Touchable
          aria-label="Take photo"
          disabled={isBusy}
          onPress={onShutter}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator aria-label="Saving" color={BRAND_COLORS.navy} />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </View>
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutterRing: { padding: 8, borderRadius: 40, backgroundColor: BRAND_COLORS.translucent },
  shutter: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: BRAND_COLORS.white,
  },
  spacer: { width: SIDE_BUTTON_SIZE },
});
