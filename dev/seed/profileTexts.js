const splitWords = (text) => text.trim().split(/\s+/);

// Every fourth nickname is in romaji and belongs to a member who writes in English.
export const NICKNAMES = {
  female: splitWords(`
    ゆかり 真由 さとみ Hana 千尋 なつき 恵 Emi あすか 美穂 りえ Naomi 沙織 ともこ 彩 Yui
    かなこ 菜々子 まい Erika 陽子 しおり 瞳 Risa みさき 由紀 はるか Sara 奈緒 めぐみ 香織 Anna
    あゆみ 理沙 ちえ Maya 麻衣子 のぞみ 咲 Rina けいこ 友美 ひろみ Karen 詩乃 まどか 優子 Noa
    さやか 真紀 いずみ Marie 遥 ふみ 直美 Kei みどり れいこ 春菜`),
  male: splitWords(`
    たかし 健太 ゆうじ Daiki 誠 こうへい 大輔 Leo なおき 亮 しんご Kai 和也 まさと 修平 Hiro
    りょうた 隆 ひでき Tomo 直人 けいすけ 悟 Jun だいすけ 浩二 そうた Ray 雄一 あつし 徹 Yuto
    しゅん 哲也 まこと Dan 圭介 ひろゆき 学 Akira ゆうすけ 達也 こうじ Sam 洋平 さとし 剛 Nao
    けんいち 智也 おさむ Joe 慎一 たくみ 拓郎`),
};

export const PREFECTURE_POOL = splitWords(`
  tokyo kanagawa osaka saitama tokyo chiba aichi kanagawa fukuoka tokyo hyogo hokkaido kanagawa
  kyoto tokyo shizuoka saitama miyagi osaka hiroshima tokyo ibaraki kanagawa nagano chiba okinawa
  niigata kumamoto ishikawa ehime nara`);

export const OCCUPATIONS = [
  { ja: '看護師', en: 'Nurse' },
  { ja: '会社員（営業）', en: 'Sales manager' },
  { ja: 'エンジニア', en: 'Software engineer' },
  { ja: '公務員', en: 'Civil servant' },
  { ja: '美容師', en: 'Hair stylist' },
  { ja: '経理', en: 'Accountant' },
  { ja: '介護福祉士', en: 'Care worker' },
  { ja: 'デザイナー', en: 'Designer' },
  { ja: '薬剤師', en: 'Pharmacist' },
  { ja: '調理師', en: 'Chef' },
  { ja: '建築士', en: 'Architect' },
  { ja: '理学療法士', en: 'Physiotherapist' },
  { ja: '自営業', en: 'Shop owner' },
  { ja: '医療事務', en: 'Translator' },
  { ja: '物流', en: 'Logistics planner' },
];

export const CHILD_PERSONALITIES = [
  {
    ja: '人見知りですが、慣れるとおしゃべりが止まりません。',
    en: 'Shy for ten minutes, then never stops talking.',
  },
  {
    ja: '好奇心旺盛で、いつも「なんで？」と聞かれます。',
    en: 'Curious about absolutely everything.',
  },
  { ja: 'マイペースで、やさしい性格です。', en: 'Gentle, thoughtful and never in a hurry.' },
  { ja: '体を動かすのが大好きで、よく食べます。', en: 'Full of energy and always hungry.' },
  { ja: 'しっかり者で、私のほうが注意されています。', en: 'More organised than I am.' },
];

export const MARRIAGE_LESSONS = [
  {
    ja: '「言わなくてもわかる」は思い込みでした。今は言葉にして伝えるようにしています。',
    en: 'Nobody can read minds. I say what I need now, and I ask.',
  },
  {
    ja: '仕事を優先しすぎました。一緒に夕飯を食べる時間を大切にしたいです。',
    en: 'I put work first for too long. Dinner together matters more.',
  },
  {
    ja: '我慢を重ねるより、小さいうちに話し合うことが大事だと学びました。',
    en: 'Small problems are easier to talk about while they are still small.',
  },
  {
    ja: 'お金や家事の考え方は、最初にきちんと話しておきたいです。',
    en: 'Talk about money and chores early, even when it is awkward.',
  },
  {
    ja: '相手を変えようとせず、違いをそのまま受け止めること。',
    en: 'Accept the differences instead of trying to fix them.',
  },
  {
    ja: '感謝は、思っているだけでは伝わらないと知りました。',
    en: 'Say thank you out loud, every day.',
  },
];

export const PARTNER_HOPES = [
  {
    ja: '親になろうと頑張らなくて大丈夫です。まずは私たち二人が仲良くなれたら。',
    en: 'You do not need to be a parent straight away. Let us be good friends first.',
  },
  {
    ja: 'おだやかで、困ったときに一緒に考えてくれる方だとうれしいです。',
    en: 'Someone calm, who will think things through with me.',
  },
  {
    ja: 'お互いの家族と、ひとりの時間の両方を大切にできる関係が理想です。',
    en: 'Room for family, and a little room for ourselves too.',
  },
  {
    ja: 'うまくいかない日も、最後は笑って終われる方と。',
    en: 'Someone who can laugh with me when the day goes wrong.',
  },
  {
    ja: '家族に紹介するのは、信頼関係ができてからにしたいです。',
    en: 'Family introductions can wait until we are both sure.',
  },
];
