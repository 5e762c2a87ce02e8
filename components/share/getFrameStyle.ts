import type { Rect } from '@/rules/geometry';

/** Positions a view at a scene's `frame`. `scale` is layout points per scene pixel. */
export function getFrameStyle({ x, y, width, height }: Rect, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
