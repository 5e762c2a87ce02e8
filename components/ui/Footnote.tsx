import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';

type FootnoteProps = { icon: IconComponent; text: string };

export function Footnote({ icon: Icon, text }: FootnoteProps) {
  const colors = useColors();
  return (
    <View style={styles.footnote}>
      <View>
        <Icon size={16} color={colors.secondary} />
      </View>
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
