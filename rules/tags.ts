import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/types/limits';

import { normalizeText } from './text';

/** Equal for tags that differ only in letter case or spacing. */
export function getTagKey(tag: string): string {
  return normalizeText(tag, MAX_TAG_LENGTH).toLowerCase();
}

export function isSameTag(tag: string, other: string): boolean {
  return getTagKey(tag) === getTagKey(other);
}

/** Keeps the first spelling of each tag. */
export function deduplicateTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    const key = getTagKey(tag);
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag);
  }
  return [...tagsByKey.values()];
}

export function normalizeTags(tags: string[]): string[] {
  const trimmed = tags.map((tag) => normalizeText(tag, MAX_TAG_LENGTH)).filter(Boolean);
  return deduplicateTags(trimmed).slice(0, MAX_TAG_COUNT);
}
