import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ImagesIcon, SettingsIcon } from '@/components/icons';
import { LogoTile } from '@/components/tuft/LogoTile';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { SCREEN_PADDING } from '@/components/ui/theme';
import { useColors } from '@/context/ThemeContext';
import type { AppNavigation } from '@/types/navigation';

export function HomeBar() {
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <LogoTile size={70} />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.name}
      >
        Smidge
      </AppText>
      <RoundButton
        icon={ImagesIcon}
        label="Gallery"
        background="field"
        onPress={() => navigation.navigate('Gallery')}
      />
      <RoundButton
        icon={SettingsIcon}
        label="Settings"
        background="field"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: SCREEN_PADDING,
    borderBottomWidth: 1,
  },
  name: { flex: 1, fontSize: 24, lineHeight: 32 },
});
