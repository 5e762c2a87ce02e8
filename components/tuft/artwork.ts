// Tuft is drawn in a square of VIEW_BOX_SIZE units. The app icons reuse these values.
export const VIEW_BOX_SIZE = 200;

export const TUFT_COLORS = {
  fur: '#D5DFFB',
  limb: '#B4C3F2',
  face: '#EEF2FF',
  blush: '#FFB8DE',
  tongue: '#FF7CC4',
  ink: '#081A51',
  white: '#FFFFFF',
  lens: '#EAF7FF',
  blue: '#017EFA',
  sky: '#51CBFF',
  green: '#30DA88',
  darkGreen: '#1FB56E',
  pink: '#FD1F9B',
  yellow: '#FFC94D',
  amber: '#E8A317',
  violet: '#7C5CF0',
};

export const BODY_PATH =
  'M112.1 75.1A14 14 0 0 1 134.1 83.5A14 14 0 0 1 150.2 99A14 14 0 0 1 157.7 118.8' +
  'A14 14 0 0 1 155.2 139.5A14 14 0 0 1 143.1 157.5A14 14 0 0 1 123.6 169.7A14 14 0 0 1 100 174' +
  'A14 14 0 0 1 76.4 169.7A14 14 0 0 1 56.9 157.5A14 14 0 0 1 44.8 139.5A14 14 0 0 1 42.3 118.8' +
  'A14 14 0 0 1 49.8 99A14 14 0 0 1 65.9 83.5A14 14 0 0 1 87.9 75.1A14 14 0 0 1 112.1 75.1Z';

/** A four-pointed star centered on (x, y). */
export function createSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  const tips = [
    `${x + radius} ${y}`,
    `${x} ${y + radius}`,
    `${x - radius} ${y}`,
    `${x} ${y - radius}`,
  ];
  return `M${x} ${y - radius}${tips.map((tip) => `${curve} ${tip}`).join('')}Z`;
}
