import sharp from 'sharp';
import { createPortraitSvg } from '../art/portraits.js';

const escapeXml = (text) => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

function createFieldSvg(label, value, y) {
  return `<text x="130" y="${y}" font-size="22" fill="#5d6b7a">${label}</text>
    <text x="130" y="${y + 46}" font-size="42" font-weight="700">${escapeXml(value)}</text>`;
}

/** Resolves to a JPEG of an obviously fictional ID card lying on a table. */
export function renderIdCard({ gender, variantIndex, nickname, birthDate }) {
  const portraitSvg = createPortraitSvg({ gender, variantIndex, photoIndex: 0 });
  const cardSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1080"
      font-family="sans-serif" fill="#1f2a36">
    <rect width="1080" height="1080" fill="#6b5a4e"/>
    <rect x="98" y="268" width="900" height="568" rx="36" opacity="0.3"/>
    <rect x="90" y="256" width="900" height="568" rx="36" fill="#f7fafc"/>
    <path d="M90 366V292a36 36 0 0 1 36-36H954a36 36 0 0 1 36 36V366Z" fill="#3f7cac"/>
    <text x="130" y="326" font-size="40" font-weight="700" fill="#fff">SAMPLE ID CARD</text>
    ${createFieldSvg('NAME', nickname, 430)}
    ${createFieldSvg('DATE OF BIRTH', birthDate, 546)}
    ${createFieldSvg('NUMBER', '0000 0000 0000', 662)}
    <text x="130" y="786" font-size="22" fill="#b4443c">SPECIMEN · NOT A REAL DOCUMENT</text>
    <g transform="translate(652 412) scale(0.31)">${portraitSvg}</g>
  </svg>`;
  return sharp(Buffer.from(cardSvg)).jpeg({ quality: 85 }).toBuffer();
}
