import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_PADDING } from '@/components/ui/theme';
import { buildGalleryRows, type GalleryRow } from '@/rules/galleryRows';
import { clampValue } from '@/rules/geometry';
import type { SessionSummary } from '@/types/session';

import { GalleryItem } from './GalleryItem';

const MIN_TILE_WIDTH = 150;
const MAX_COLUMN_COUNT = 4;
const CELL_PADDING = 6;

type GalleryListProps = {
  sessions: SessionSummary[];
  shape: 'tile' | 'row';
  header: ReactElement | null;
};

export function GalleryList({ sessions, shape, header }: GalleryListProps) {
  const { width, fontScale } = useWindowDimensions();
  const tileCount = clampValue(
    Math.floor(width / (MIN_TILE_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  const columnCount = shape === 'tile' ? tileCount : 1;
  const rows = useMemo(() => buildGalleryRows(sessions, columnCount), [columnCount, sessions]);

  function renderRow({ item: row }: { item: GalleryRow }) {
    if (row.type === 'month') {
      return (
        <AppText variant="heading" role="heading" style={styles.month}>
          {format(row.time, isThisYear(row.time) ? 'MMMM' : 'MMMM yyyy')}
        </AppText>
      );
    }
    // Index keys let the list recycle a row's views for other sessions.
    return (
      <View style={styles.row}>
        {row.sessions.map((session, index) => (
          <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <GalleryItem session={session} shape={shape} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      testID="gallery-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING - CELL_PADDING, paddingBottom: 72 },
  month: { paddingHorizontal: CELL_PADDING, paddingTop: 10, paddingBottom: 2 },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
