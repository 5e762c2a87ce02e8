import { Asset } from 'expo-asset';

import { FONTS } from '@/components/ui/theme';
import { getAspectRatio, getCenterCrop } from '@/rules/geometry';
import type { ShareImageEncoder } from '@/services/interfaces/shareImageEncoder';
import type { ShareElement } from '@/types/share';

async function loadImage(source: string | number) {
  const image = new Image();
  image.src = typeof source === 'string' ? source : Asset.fromModule(source).uri;
  await image.decode();
  return image;
}

async function drawElement(context: OffscreenCanvasRenderingContext2D, element: ShareElement) {
  const { x, y, width, height } = element.frame;
  if (element.type === 'text') {
    context.font = `${element.fontSize}px "${FONTS.extraBold}"`;
    context.fillStyle = element.color;
    context.fillText(element.text, x + width / 2, y + height / 2 + element.fontSize * 0.08, width);
    return;
  }

  context.beginPath();
  context.roundRect(x, y, width, height, element.radius);
  if (element.type === 'box') {
    context.fillStyle = element.color;
    context.fill();
    return;
  }

  const image = await loadImage(element.source);
  const crop = getCenterCrop(image, getAspectRatio(element.frame));
  context.save();
  context.clip();
  context.drawImage(image, crop.x, crop.y, crop.width, crop.height, x, y, width, height);
  context.restore();
}

/** Draws on a canvas, because a browser cannot capture a view faithfully. */
export const browserShareImageEncoder: ShareImageEncoder = {
  async encodeImage(scene) {
    const canvas = new OffscreenCanvas(scene.width, scene.height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.imageSmoothingQuality = 'medium';
    for (const element of scene.elements) await drawElement(context, element);

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
