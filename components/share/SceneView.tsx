import type { Ref } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { FONTS } from '@/components/ui/theme';
import type { ShareElement, ShareScene } from '@/types/share';

import { getFrameStyle } from './getFrameStyle';

type SceneViewProps = {
  scene: ShareScene;
  /** Layout points per scene pixel. */
  scale: number;
  onImageLoad?: (elementIndex: number) => void;
  onImageError?: () => void;
  ref?: Ref<View>;
};

export function SceneView({ scene, scale, onImageLoad, onImageError, ref }: SceneViewProps) {
  function renderElement(element: ShareElement, index: number) {
    const frameStyle = getFrameStyle(element.frame, scale);
    switch (element.type) {
      case 'box':
        return (
          <View
            key={index}
            style={[
              frameStyle,
              { borderRadius: element.radius * scale, backgroundColor: element.color },
            ]}
          />
        );
      case 'image':
        return (
          <Image
            key={index}
            testID="scene-image"
            source={typeof element.source === 'string' ? { uri: element.source } : element.source}
            // Android fades images in, and a capture during the fade would be translucent.
            fadeDuration={0}
            onLoad={onImageLoad && (() => onImageLoad(index))}
            onError={onImageError}
            style={[frameStyle, { borderRadius: element.radius * scale }]}
          />
        );
      case 'text':
        return (
          <View key={index} style={[frameStyle, styles.textFrame]}>
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={[styles.text, { color: element.color, fontSize: element.fontSize * scale }]}
            >
              {element.text}
            </Text>
          </View>
        );
    }
  }

  return (
    <View
      ref={ref}
      testID="share-scene"
      aria-hidden
      collapsable={false}
      style={{ width: scene.width * scale, height: scene.height * scale }}
    >
      {scene.elements.map(renderElement)}
    </View>
  );
}

const styles = StyleSheet.create({
  textFrame: { justifyContent: 'center' },
  text: { fontFamily: FONTS.extraBold, textAlign: 'center' },
});
