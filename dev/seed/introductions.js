// An introduction is an opening for the member's situation, an interest and a closing.

export const OPENINGS = {
  ja: {
    livesWithChildren: [
      'はじめまして。仕事と子育てに追われる毎日ですが、少し余裕ができたので登録しました。',
      '子どもが寝たあとの30分が、私の大切な時間です。その時間に話せる人がいたらいいなと思って。',
      'ひとり親になって4年。にぎやかで、忙しくて、けっこう楽しく暮らしています。',
      '友人に背中を押されて始めてみました。少し緊張しています。',
      '「そろそろ自分の幸せも考えたら？」と母に言われ、思い切って登録しました。',
      '朝は戦争、夜は寝落ち。そんな毎日を一緒に笑ってくれる方を探しています。',
      'プロフィールを見てくださってありがとうございます。親子で元気に暮らしています。',
      '家事の腕だけは、この数年でずいぶん上がりました。',
      '転職して生活が落ち着いたので、これからのことを考えたくなりました。',
      'よく食べ、よく笑う家族です。私はのんびりしているとよく言われます。',
      '実家の近くに引っ越して、ようやく自分の時間が持てるようになりました。',
    ],
    livesApart: [
      '子どもとは離れて暮らしていますが、月に2回会う日を何より楽しみにしています。',
      '離婚して5年になります。別々に暮らしていても、親であることはずっと変わりません。',
      '普段はひとり暮らしです。子どもと会う週末は、そちらを優先させてください。',
      '静かな部屋にもようやく慣れました。子どもとは毎週ビデオ通話をしています。',
      '一度立ち止まって、自分を見つめ直しました。子どもとは今も定期的に会っています。',
    ],
    open: [
      '子どもはいませんが、家族を大切にしている方に惹かれて登録しました。',
      '私自身がひとり親の家庭で育ちました。その忙しさも温かさも、少しはわかるつもりです。',
      '姉の子育てを近くで見てきました。急な予定変更も、まったく気にしません。',
      '結婚歴はありません。お相手のご家庭のペースを尊重したいと思っています。',
      '仕事ひと筋でしたが、誰かと食卓を囲む暮らしに憧れるようになりました。',
    ],
  },
  en: {
    livesWithChildren: [
      'Solo parent, decent cook, permanently a little short of sleep.',
      'Back in Japan after six years abroad, and finally feeling settled.',
      'Our home is loud, slightly untidy and very happy.',
      'I get about an hour to myself after bedtime, and I would love someone to share it with.',
      'A friend made me sign up, and I am starting to be glad that she did.',
    ],
    livesApart: [
      'I am a parent every day and a hands-on one every other weekend.',
      'I live alone during the week, and Sundays belong to family.',
    ],
    open: [
      'No children of my own, but I grew up in a big blended family and loved it.',
      'I was raised by a single parent, so last-minute changes of plan do not bother me at all.',
    ],
  },
};

export const INTERESTS = [
  {
    communityId: 'family-camping',
    ja: '春と秋はよくキャンプに行きます。焚き火を眺めながらのコーヒーが最高です。',
    en: 'We go camping in spring and autumn, and I can now pitch a tent in the rain.',
  },
  {
    communityId: 'baking',
    ja: '最近はパン作りに夢中で、日曜の朝は家じゅうがいい匂いになります。',
    en: 'I bake bread on Sunday mornings, with mixed but improving results.',
  },
  {
    communityId: 'cafe-lovers',
    ja: '昔ながらの喫茶店が好きです。固めのプリンがあると必ず頼みます。',
    en: 'I have a weakness for old coffee shops and firm custard pudding.',
  },
  {
    communityId: 'hot-springs',
    ja: '年に一度の温泉旅行がごほうびです。次は東北に行ってみたいです。',
    en: 'One hot spring trip a year keeps me going. Tohoku is next on the list.',
  },
  {
    communityId: 'running',
    ja: '週に2回、川沿いを走っています。目標はハーフマラソン完走です。',
    en: 'I run by the river twice a week, slowly, and mostly for the breakfast afterwards.',
  },
  {
    communityId: 'movies',
    ja: '映画が好きですが、最近は一本を三晩に分けて観ています（笑）',
    en: 'I love films, though it now takes me three evenings to finish one.',
  },
  {
    communityId: 'home-cooking',
    ja: '料理が気分転換です。得意なのは、皮から作る餃子と具だくさんの豚汁。',
    en: 'Cooking is how I unwind. My gyoza have a small but loyal following.',
  },
  {
    communityId: 'reading',
    ja: '通勤電車ではいつもミステリーを読んでいます。おすすめがあれば教えてください。',
    en: 'There is always a mystery novel in my bag. Recommendations are welcome.',
  },
  {
    communityId: 'hiking',
    ja: '天気のいい休日は、おにぎりを持って近くの低い山に登ります。',
    en: 'On clear weekends I pack rice balls and climb a small mountain.',
  },
  {
    communityId: 'gardening',
    ja: 'ベランダでミニトマトとハーブを育てています。今年は豊作でした。',
    en: 'My balcony is slowly being taken over by tomatoes and basil.',
  },
  {
    communityId: 'ramen',
    ja: 'ラーメンの食べ歩きが趣味で、そのぶん一駅歩くようにしています。',
    en: 'I will cross the city for good ramen, and walk home to make up for it.',
  },
  {
    communityId: 'live-music',
    ja: '音楽が好きで、学生のころのギターをまた練習し始めました。',
    en: 'I have picked up my old guitar again. The neighbours are being very kind about it.',
  },
  {
    communityId: 'cats',
    ja: '保護猫が一匹います。わが家でいちばん偉いのは、間違いなくこの猫です。',
    en: 'A rescue cat runs the household, and I pay the rent.',
  },
  {
    communityId: 'photography',
    ja: '散歩しながら、空や季節の花の写真を撮るのが好きです。',
    en: 'I take a camera on every walk and come home with forty pictures of the sky.',
  },
  {
    communityId: 'baseball',
    ja: '野球観戦が好きで、夏は外野席でのんびり応援しています。',
    en: 'Summer evenings are for the cheap seats at the ballpark.',
  },
  {
    communityId: 'museums',
    ja: '美術館をゆっくり回って、帰りにポストカードを一枚買うのが楽しみです。',
    en: 'A quiet museum and one postcard from the shop is my idea of a day off.',
  },
  {
    communityId: 'seaside',
    ja: '海の近くで育ったので、疲れたときは波の音を聞きに行きます。',
    en: 'I grew up by the sea and still go there whenever I need to think.',
  },
];

export const CLOSINGS = {
  ja: [
    'まずはメッセージから、ゆっくりお話しできたらうれしいです。',
    '返信は夜になることが多いですが、気長にお付き合いください。',
    '何気ない一日の出来事を話し合える関係が理想です。',
    '「ありがとう」を言い合える方と出会えたらと思っています。',
    '平日のランチやお茶から始められたらうれしいです。',
    '焦らず、友だちのような関係から始めませんか。',
    '一緒に年を重ねていける方を探しています。よろしくお願いします。',
  ],
  en: [
    'I would like to take things slowly and see where they go.',
    'I usually reply after nine, but I always reply.',
    'Looking for someone kind who enjoys the small things.',
    'Coffee first, and no rush after that.',
  ],
};
