import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { getAdjustableProps, type AdjustableValue } from './accessibilityProps';
import { MIN_TARGET_SIZE } from './theme';

export const SLIDER_THUMB_SIZE = 24;

export function ValueSlider(props: AdjustableValue) {
  const colors = useColors();
  return (
    <View {...getAdjustableProps(props)}>
      <View aria-hidden>
        <Slider
          value={props.value}
          minimumValue={props.min}
          maximumValue={props.max}
          step={1}
          onValueChange={props.onChange}
          tapToSeek
          thumbSize={SLIDER_THUMB_SIZE}
          thumbTintColor={colors.action}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
