import { fromBase64 } from '@exodus/bytes/base64.js';

const SIZE = 512;
const BACKGROUNDS = ['#BFDBFE', '#FDE68A', '#BBF7D0', '#FBCFE8', '#DDD6FE', '#A5F3FC', '#FED7AA'];
const SKIN_TONES = ['#F8D9C0', '#E8B892', '#C68B5F', '#8D5A3B'];
const HAIR_COLOURS = ['#2B1D16', '#6B4226', '#C9933B', '#111827', '#9A3412'];
const SHIRT_COLOURS = ['#FFFFFF', '#2563EB', '#DC2626', '#0F766E', '#334155'];
const PORTRAITS_PER_HAIR_LENGTH = 20;

const portraitsByKey = {};

function drawPortrait(random, hasLongHair) {
  const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE });
  const context = canvas.getContext('2d');

  function fillEllipse(colour, [x, y], [radiusX, radiusY], endAngle = 2 * Math.PI) {
    context.fillStyle = colour;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, endAngle);
    context.fill();
  }

  const skin = random.pickItem(SKIN_TONES);
  const hair = random.pickItem(HAIR_COLOURS);
  const hairLength = hasLongHair ? 60 : 0;
  fillEllipse(random.pickItem(BACKGROUNDS), [256, 256], [SIZE, SIZE]);
  fillEllipse(hair, [256, 195 + hairLength], [135, 120 + hairLength]);
  fillEllipse(random.pickItem(SHIRT_COLOURS), [256, 540], [200, 150]);
  fillEllipse(skin, [256, 375], [48, 55]);
  fillEllipse(skin, [256, 245], [110, 128]);
  fillEllipse(hair, [240, 140], [105, 48]);
  fillEllipse('#1F2937', [214, 245], [11, 13]);
  fillEllipse('#1F2937', [298, 245], [11, 13]);
  fillEllipse('#FFFFFF', [256, 300], [38, 26], Math.PI);

  return fromBase64(canvas.toDataURL('image/jpeg', 0.85).split(',')[1]);
}

/** Returns the JPEG bytes of an invented face. Faces repeat, since drawing thousands is slow. */
export function getPortrait(random, { hasLongHair = false } = {}) {
  const key = `${hasLongHair}-${random.getInteger(PORTRAITS_PER_HAIR_LENGTH)}`;
  portraitsByKey[key] ??= drawPortrait(random, hasLongHair);
  return portraitsByKey[key];
}
