import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { AppText } from '@/components/ui/AppText';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { useColors } from '@/context/ThemeContext';

type CameraSliderProps = {
  icon: IconComponent;
  label: string;
  percent: number;
  maxPercent?: number;
  onChange: (percent: number) => void;
};

export function CameraSlider({
  icon: Icon,
  label,
  percent,
  maxPercent = 100,
  onChange,
}: CameraSliderProps) {
  const colors = useColors();
  const valueText = `${percent}%`;
  return (
    <View style={styles.row}>
      <Icon size={22} color={colors.secondary} />
      <View style={styles.slider}>
        <ValueSlider
          label={label}
          value={percent}
          valueText={valueText}
          min={0}
          max={maxPercent}
          step={5}
          onChange={onChange}
        />
      </View>
      <AppText variant="caption" aria-hidden style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  slider: { flex: 1 },
  value: { minWidth: 40, textAlign: 'right' },
});
