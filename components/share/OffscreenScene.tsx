import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { ShareScene } from '@/types/share';

import { SceneView } from './SceneView';

export type OffscreenSceneProps = {
  scene: ShareScene;
  onReady: (view: View) => void;
  onError: (error: Error) => void;
};

/** Lays out a scene at one device pixel per scene pixel, and reports when its images have loaded. */
export function OffscreenScene({ scene, onReady, onError }: OffscreenSceneProps) {
  const viewRef = useRef<View>(null);
  const loadedIndexesRef = useRef(new Set<number>());
  const imageCount = scene.elements.filter((element) => element.type === 'image').length;

  function recordLoadedImage(elementIndex: number) {
    const view = viewRef.current;
    const loadedCount = loadedIndexesRef.current.add(elementIndex).size;
    if (view && loadedCount === imageCount) requestAnimationFrame(() => onReady(view));
  }

  return (
    <View testID="offscreen-scene" style={styles.offscreen}>
      <SceneView
        ref={viewRef}
        scene={scene}
        scale={1 / PixelRatio.get()}
        onImageLoad={recordLoadedImage}
        onImageError={() => onError(new Error('An image of the share scene failed to load.'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', right: '100%', bottom: '100%' },
});
