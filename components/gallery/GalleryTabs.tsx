import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TARGET_SIZE } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/context/ThemeContext';

const TABS = [
  { id: 'pairs', title: 'Before & after' },
  { id: 'all', title: 'All sessions' },
] as const;

export type GalleryTab = (typeof TABS)[number]['id'];

type GalleryTabsProps = { tab: GalleryTab; onChange: (tab: GalleryTab) => void };

export function GalleryTabs({ tab, onChange }: GalleryTabsProps) {
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ id, title }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === tab}
          onPress={() => onChange(id)}
          style={[styles.tab, { borderColor: id === tab ? colors.action : colors.hairline }]}
        >
          <AppText variant="label" color={id === tab ? 'action' : 'secondary'} centered>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE + 2, borderBottomWidth: 2 },
});
