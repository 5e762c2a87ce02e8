import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';

import { InfoRow, type RowContent } from './InfoRow';
import { RADII } from './theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 22;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 140 } as const;

type SwitchRowProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const colors = useColors();
  const thumbStyle = {
    backgroundColor: value ? colors.onAction : colors.white,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
  };
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <InfoRow {...content}>
        <View style={[styles.track, { backgroundColor: value ? colors.action : colors.outline }]}>
          <Animated.View style={[styles.thumb, thumbStyle, THUMB_TRANSITION]} />
        </View>
      </InfoRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.control },
  thumb: { width: 24, height: 24, borderRadius: RADII.chip },
});
