import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { fitAspectRatio, type Size } from '@/rules/geometry';

type AspectFitProps = {
  aspectRatio: number;
  /** For use in scrolling content. Without it, the box is fitted into the parent's free space. */
  maxHeight?: number;
  children: (size: Size) => ReactNode;
};

/** Centers the largest box that has `aspectRatio`. */
export function AspectFit({ aspectRatio, maxHeight, children }: AspectFitProps) {
  const [areaSize, setAreaSize] = useState<Size | null>(null);
  const boxSize =
    areaSize && fitAspectRatio(aspectRatio, { ...areaSize, height: maxHeight ?? areaSize.height });

  function measureArea({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report zero width.
    if (width > 0) setAreaSize({ width, height });
  }

  const heightStyle =
    maxHeight === undefined ? styles.fill : { height: boxSize?.height ?? maxHeight };
  return (
    <View testID="aspect-fit" onLayout={measureArea} style={[styles.area, heightStyle]}>
      {boxSize && <View style={[styles.box, boxSize]}>{children(boxSize)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  // Out of the layout flow, so the box never affects the area that it is measured from.
  box: { position: 'absolute' },
});
