import { useState } from 'react';

import { TagIcon } from '@/components/icons';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useStoreState } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import { deduplicateTags, isSameTag, normalizeTags } from '@/rules/tags';
import { MAX_TAG_COUNT } from '@/types/limits';

import { TagField } from './TagField';

const SUGGESTED_TAGS = ['Kitchen', 'Bedroom', 'Desk', 'Bathroom', 'Living room'];

type TagPickerProps = { tags: string[]; onChange: (tags: string[]) => void };

export function TagPicker({ tags, onChange }: TagPickerProps) {
  const recentTags = useStoreState((state) => state.recentTags);
  const { showToast } = useToast();
  // Held in state, so selecting a tag never reorders the chips.
  const [knownTags, setKnownTags] = useState(() => [...tags, ...recentTags, ...SUGGESTED_TAGS]);
  const [isTyping, setIsTyping] = useState(false);
  const choices = deduplicateTags([...knownTags, ...tags]);

  function addTag(tag: string) {
    if (tags.length >= MAX_TAG_COUNT) showToast(`A session holds up to ${MAX_TAG_COUNT} tags.`);
    else onChange(normalizeTags([...tags, tag]));
  }

  function toggleTag(tag: string) {
    const otherTags = tags.filter((other) => !isSameTag(other, tag));
    if (otherTags.length < tags.length) onChange(otherTags);
    else addTag(tag);
  }

  function commitTypedTag(typedTag: string) {
    const [normalizedTag] = normalizeTags([typedTag]);
    setIsTyping(false);
    if (!normalizedTag) return;
    const tag = choices.find((choice) => isSameTag(choice, normalizedTag)) ?? normalizedTag;
    setKnownTags([tag, ...knownTags]);
    addTag(tag);
  }

  if (isTyping) return <TagField onCommit={commitTypedTag} />;
  return (
    <ChipScroller>
      <Chip title="Add a tag" icon={TagIcon} onPress={() => setIsTyping(true)} />
      {choices.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          title={tag}
          selected={tags.some((other) => isSameTag(other, tag))}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ChipScroller>
  );
}
