import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import sharp from 'sharp';

const WIDTH_PX = 960;
const HEIGHT_PX = 1080;

const HAIR_VARIANTS_BY_GENDER = {
  female: ['15', '13', '21', '23', '24', '32', '35', '40'],
  male: ['03', '02', '01', '08', '09', '37', '47'],
};
const EYE_VARIANTS = ['23', '04', '06', '08', '11', '21'];
const MOUTH_VARIANTS = ['03', '01', '02', '04', '06'];
const GLASSES_VARIANTS = ['01', '03', '04'];
const HAIR_COLORS = ['3b2a26', '211c1e', '5b3a29', '2e2528', '75503a'];
const SKIN_COLORS = ['ffe3cd', 'fbd9bd', 'f3cba9'];
const CLOTHING_COLORS_BY_GENDER = {
  female: ['fffaf0', 'd1694a', '7fa99b', 'e9b44c', '8d7bb8', '35527a', 'e58fa5'],
  male: ['2f4a73', 'fffaf0', '4f7564', 'c96545', '55505c', 'c9a26b', '7ea3cc'],
};
const BACKGROUND_GRADIENTS = [
  ['ffe3c2', 'ffb9a8'],
  ['d6ecff', 'b3c9f5'],
  ['e0f5dc', 'a9dcc0'],
  ['f1e2ff', 'd3b8f2'],
  ['fff3c4', 'ffd48a'],
  ['ffe0ea', 'f9b0c6'],
];

function selectCyclically(values, index) {
  return values[index % values.length];
}

function createFaceSvg({ gender, variantIndex, skinColor }) {
  const isMale = gender === 'male';
  const hairVariants = HAIR_VARIANTS_BY_GENDER[gender];
  // Shifts the other features on each pass through hairVariants, so that faces rarely repeat.
  const featureIndex = variantIndex + Math.floor(variantIndex / hairVariants.length);
  return createAvatar(lorelei, {
    hair: [`variant${selectCyclically(hairVariants, variantIndex)}`],
    eyes: [`variant${selectCyclically(EYE_VARIANTS, featureIndex)}`],
    mouth: [`happy${selectCyclically(MOUTH_VARIANTS, variantIndex)}`],
    eyebrows: ['variant07'],
    head: ['variant04'],
    beard: ['variant01'],
    glasses: [`variant${selectCyclically(GLASSES_VARIANTS, featureIndex)}`],
    hairColor: [selectCyclically(HAIR_COLORS, featureIndex)],
    skinColor: [skinColor],
    beardProbability: isMale && variantIndex % 3 === 0 ? 100 : 0,
    glassesProbability: variantIndex % (isMale ? 4 : 9) === (isMale ? 0 : 5) ? 100 : 0,
    earringsProbability: !isMale && variantIndex % 3 === 1 ? 100 : 0,
    frecklesProbability: 0,
    hairAccessoriesProbability: 0,
    seed: `${gender}-${variantIndex}`,
  }).toString();
}

/** The face depends on gender and variantIndex; photoIndex changes the background and clothes. */
export function createPortraitSvg({ gender, variantIndex, photoIndex }) {
  const skinColor = selectCyclically(SKIN_COLORS, variantIndex);
  const sceneIndex = variantIndex + photoIndex;
  const clothingColor = selectCyclically(CLOTHING_COLORS_BY_GENDER[gender], sceneIndex);
  const [startColor, endColor] = selectCyclically(
    BACKGROUND_GRADIENTS,
    sceneIndex + (gender === 'male' ? 1 : 0),
  );
  const faceSvg = createFaceSvg({ gender, variantIndex, skinColor }).replace(
    '<svg ',
    '<svg x="40" y="90" width="880" height="880" ',
  );
  const mirrorTransform = photoIndex % 2 === 1 ? `matrix(-1 0 0 1 ${WIDTH_PX} 0)` : 'scale(1)';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}" viewBox="50 105 860 967.5">
    <linearGradient id="background" x2="0.3" y2="1">
      <stop stop-color="#${startColor}"/><stop offset="1" stop-color="#${endColor}"/>
    </linearGradient>
    <rect width="${WIDTH_PX}" height="${HEIGHT_PX}" fill="url(#background)"/>
    <g transform="${mirrorTransform}">
      <circle cx="850" cy="170" r="230" fill="#fff" opacity="0.28"/>
      <circle cx="60" cy="680" r="160" fill="#fff" opacity="0.24"/>
      <path d="M110 1090C125 920 230 838 385 806H560C725 838 835 920 850 1090Z"
        fill="#${clothingColor}" stroke="#000" stroke-width="7"/>
      <ellipse cx="472" cy="812" rx="106" ry="62" fill="#${skinColor}"/>
      ${faceSvg}
    </g>
  </svg>`;
}

/** Resolves to a JPEG buffer. */
export function renderPortrait({ gender, variantIndex, photoIndex }) {
  const portraitSvg = createPortraitSvg({ gender, variantIndex, photoIndex });
  return sharp(Buffer.from(portraitSvg)).jpeg({ quality: 85 }).toBuffer();
}
