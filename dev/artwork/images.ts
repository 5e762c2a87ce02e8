import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { BODY_PATH, TUFT_COLORS, VIEW_BOX_SIZE } from '@/components/tuft/artwork';
import { BRAND_COLORS } from '@/components/ui/theme';

import { ROOM_SIZE } from './roomSize';

function drawTuft({ limb, blush, fur, face, ink, white }: typeof TUFT_COLORS): string {
  const drawEar = (x: number, angle: number) => `
    <g transform="rotate(${angle} ${x} 84)">
      <ellipse cx="${x}" cy="48" rx="15" ry="38" fill="${limb}"/>
      <ellipse cx="${x}" cy="48" rx="7" ry="26" fill="${blush}"/>
    </g>`;
  const drawEye = (x: number) => `
    <ellipse cx="${x}" cy="120" rx="7" ry="9" fill="${ink}"/>
    <circle cx="${x + 2.5}" cy="116.5" r="2.8" fill="${white}"/>`;
  return `${drawEar(80, -12)}${drawEar(120, 16)}
    <g fill="${limb}">
      <ellipse cx="38" cy="142" rx="10" ry="19" transform="rotate(30 38 142)"/>
      <ellipse cx="165" cy="103" rx="10" ry="19" transform="rotate(42 165 103)"/>
      <ellipse cx="76" cy="181" rx="16" ry="9"/><ellipse cx="124" cy="181" rx="16" ry="9"/>
    </g>
    <path d="${BODY_PATH}" fill="${fur}"/>
    <ellipse cx="100" cy="130" rx="45" ry="35" fill="${face}"/>
    <g fill="${blush}"><ellipse cx="65" cy="136" rx="9" ry="6"/><ellipse cx="135" cy="136" rx="9" ry="6"/></g>
    ${drawEye(79)}${drawEye(121)}
    <path d="M91 137q9 9 18 0" fill="none" stroke="${ink}" stroke-width="4" stroke-linecap="round"/>`;
}

/** Android tints this icon by its alpha channel, so the features are cut out of a solid shape. */
function drawMonochromeTuft(): string {
  const solid = { limb: 'white', fur: 'white', face: 'white', blush: 'gray', ink: 'black' };
  return `<mask id="shape">${drawTuft({ ...TUFT_COLORS, ...solid })}</mask>
    <rect width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}" fill="white" mask="url(#shape)"/>`;
}

function renderSquare(content: string, pixels: number, margin: number) {
  const extent = VIEW_BOX_SIZE + 2 * margin;
  const attributes = `width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${extent} ${extent}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

export async function writeIcons() {
  const tuft = drawTuft(TUFT_COLORS);
  await renderSquare(tuft, 1024, 24)
    .flatten({ background: BRAND_COLORS.navy })
    .toFile('assets/images/icon.png');
  await renderSquare(tuft, 1024, 80).toFile('assets/images/adaptive-icon.png');
  await renderSquare(drawMonochromeTuft(), 1024, 80).toFile('assets/images/monochrome-icon.png');
  await renderSquare(tuft, 1024, 12).toFile('assets/images/splash-icon.png');
  await renderSquare(tuft, 512, 12).toFile('assets/images/tuft.png');
}

export async function writeRooms() {
  const svg = await readFile('dev/artwork/room.svg', 'utf8');
  for (const [state, hiddenState] of [
    ['messy', 'tidy'],
    ['tidy', 'messy'],
  ]) {
    await sharp(Buffer.from(svg.replace(`class="${hiddenState}"`, 'display="none"')))
      .resize(ROOM_SIZE)
      .jpeg({ quality: 86 })
      .toFile(`dev/samples/${state}-room.jpg`);
  }
}
