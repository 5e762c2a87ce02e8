import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SCREEN_PADDING } from '@/components/ui/theme';

type TagFilterProps = {
  tags: string[];
  selectedTag: string | null;
  onChange: (tag: string | null) => void;
};

export function TagFilter({ tags, selectedTag, onChange }: TagFilterProps) {
  if (tags.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Filter by tag" style={styles.filter}>
      <ChipScroller>
        <Chip
          role="radio"
          title="All"
          selected={selectedTag === null}
          onPress={() => onChange(null)}
        />
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="radio"
            title={tag}
            selected={tag === selectedTag}
            onPress={() => onChange(tag)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 4 },
});
