import { createAdSlot } from '@hidamari/functions/src/ads/adSlots.js';
import emojiSet from '@iconify-json/fluent-emoji-flat/icons.json' with { type: 'json' };
import sharp from 'sharp';

const AD_SLOTS = [
  {
    slotId: 'komorebi-camp',
    advertiser: 'Komorebi Camp',
    title: { ja: '手ぶらで、はじめてのキャンプ', en: 'Camping with nothing to pack' },
    body: {
      ja: 'テントも夕食も用意済み。都心から90分の森で、のんびりした週末を。',
      en: 'The tent is up and dinner is ready, in a forest 90 minutes from the city.',
    },
    scene: { colors: ['#e0f5dc', '#a9dcc0'], emojiNames: ['evergreen-tree', 'tent', 'fire'] },
  },
  {
    slotId: 'tsumugi-kitchen',
    advertiser: 'Tsumugi Kitchen',
    title: { ja: '平日の夕ごはんを15分で', en: 'Weeknight dinners in 15 minutes' },
    body: {
      ja: '下ごしらえ済みの旬の食材を、毎週ご自宅へお届けします。',
      en: 'Seasonal ingredients, already chopped and delivered every week.',
    },
    scene: { colors: ['#fff3c4', '#ffd48a'], emojiNames: ['carrot', 'pot-of-food', 'broccoli'] },
  },
  {
    slotId: 'cafe-hinata',
    advertiser: 'Café Hinata',
    title: { ja: 'はじめてのお茶は、陽のあたる席で', en: 'A sunny table for a first coffee' },
    body: {
      ja: '平日ランチは予約OK。ゆっくり話せる窓際の席をご用意しています。',
      en: 'Book a weekday lunch and we will keep a quiet window seat for you.',
    },
    scene: {
      colors: ['#ffe3c2', '#ffb9a8'],
      emojiNames: ['croissant', 'hot-beverage', 'shortcake'],
    },
  },
];

function createEmojiSvg(name, { x, y, size }) {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="0 0 32 32">
    ${emojiSet.icons[name].body}</svg>`;
}

function renderAdImage({ colors: [startColor, endColor], emojiNames: [left, center, right] }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="720">
    <linearGradient id="background" x2="0.3" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <circle cx="540" cy="360" r="270" fill="#fff" opacity="0.45"/>
    <circle cx="990" cy="60" r="170" fill="#fff" opacity="0.28"/>
    <circle cx="70" cy="680" r="150" fill="#fff" opacity="0.24"/>
    ${createEmojiSvg(left, { x: 150, y: 350, size: 190 })}
    ${createEmojiSvg(center, { x: 360, y: 170, size: 360 })}
    ${createEmojiSvg(right, { x: 745, y: 350, size: 190 })}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

export async function seedAdSlots(backend) {
  for (const { scene, ...slot } of AD_SLOTS) {
    await createAdSlot(backend.createContext(), {
      ...slot,
      targetUrl: `https://example.com/${slot.slotId}`,
      imageBuffer: await renderAdImage(scene),
    });
  }
}
