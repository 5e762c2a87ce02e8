import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { SparklesIcon } from '@/components/icons';
import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS, RADII } from '@/components/ui/theme';
import { useIsCalm } from '@/context/CalmContext';
import { findUnlockedAccessory } from '@/rules/accessories';

const ENTRANCE_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0 }] },
    '60%': { transform: [{ scale: 1.1 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  animationDuration: 450,
  animationDelay: 900,
  animationFillMode: 'backwards',
} as const;

type LevelUpBannerProps = { level: number };

export function LevelUpBanner({ level }: LevelUpBannerProps) {
  const isCalm = useIsCalm();
  const accessory = findUnlockedAccessory(level);
  return (
    <Animated.View accessible style={[styles.banner, !isCalm && ENTRANCE_ANIMATION]}>
      <SparklesIcon size={24} color={BRAND_COLORS.navy} />
      <View style={styles.texts}>
        <AppText variant="heading" color="navy" style={styles.level}>
          You reached level {level}
        </AppText>
        {accessory && (
          <AppText variant="caption" color="navy">
            Tuft got {accessory.name}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    marginTop: 14,
    paddingHorizontal: 20,
    paddingVertical: 11,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.done,
  },
  texts: { flexShrink: 1 },
  level: { fontSize: 18, lineHeight: 24 },
});
