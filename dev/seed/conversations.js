// Each line is a message. "<" marks one from the man and ">" one from the woman.
const parseScript = (script) =>
  script
    .trim()
    .split('\n')
    .map((line) => ({ isFromMan: line.trim().startsWith('<'), body: line.trim().slice(2) }));

export const CAMPING_CONVERSATION = parseScript(`
  < Hello! I saw we are both in Family camping.
  > Hi Kenji! We went to Lake Sai in autumn and loved it.
  < Great spot. Call me on 090-1234-5678
  > Let’s keep chatting here for now
`);

export const UNREAD_MESSAGES = parseScript(`
  < Of course, sorry for rushing. No hurry at all.
  < Mine is finally asleep too!
`);

export const UNANSWERED_CONVERSATION = parseScript(`
  > Hi Sho, thanks for the like! A coffee roaster sounds like a useful person to know.
  > Sunday could work for a quick cup, if you are free.
`);

export const MASKED_CONVERSATION = parseScript(`
  < はじめまして。マッチありがとうございます！
  > こちらこそ、ありがとうございます。よろしくお願いします。
  < よかったらメールでも話しませんか？ sample.taro@example.com です。
  > すみません、もう少しここでお話ししてからでもいいですか？
  < もちろんです。急いでしまってすみません。ゆっくりいきましょう。
`);

export const CLOSED_CONVERSATION = parseScript(`
  < Nice to meet you! How was your weekend?
  > Busy but fun, thank you. And yours?
  < Good! I should say that I am being transferred abroad this spring.
  > Thank you for telling me. I wish you all the best there.
`);

export const SPAM_CONVERSATION = parseScript(`
  < はじめまして！子育て、お金かかりますよね。
  > はじめまして。そうですね。
  < 実は必ず増える投資があるんです。まずは10万円からどうですか？
  > そういうお話は結構です。
  < 今日だけの特別枠です。LINE ID: sample_invest に連絡ください。
`);

export const RUDE_CONVERSATION = parseScript(`
  > Hello, nice to meet you.
  < Why did you take so long to answer?
  < Answer me. I can see that you read it.
`);

export const LONG_CONVERSATION = parseScript(`
  < はじめまして。プロフィールを読んで、ぜひお話ししてみたいと思いました。
  > はじめまして！ありがとうございます。日本語でも英語でも大丈夫です。
  < よかった、では日本語で。看護師さんなんですね。夜勤もありますか？
  > 今は日勤だけです。それでも朝は毎日ばたばたですけど。
  < わかります。うちは今朝、靴下が片方だけ行方不明でした。
  > あるあるですね😂 だいたいソファの下にあります。
  < 帰ったら見てみます！
  < ありました。ソファの下に3足も。
  > やっぱり（笑）お役に立ててよかったです。
  < お休みの日は何をされていますか？
  > 晴れたら公園でピクニックです。おにぎりと卵焼きだけですが。
  < 卵焼きは甘い派ですか？しょっぱい派ですか？
  > 断然、甘い派です。
  < 同じです。これは大事なポイントですね。
  > ふふ、第一関門クリアですね。
  < おはようございます。今日は冷えますね。
  > おはようございます！今夜はお鍋にしようと思っています。
  < いいですね。切って入れるだけなのに、ごちそうに見えるので助かります。
  > 本当に。しかも次の日は雑炊にできますし。
  < 今日もお疲れさまでした。やっと家の中が静かになりました。
  > お疲れさまです。この時間のコーヒーがいちばんおいしいです。
  < 眠れなくなりませんか？
  > 布団に入ったら3秒なので大丈夫です。
  < 頼もしい（笑）
  > こうやって何でもない話ができるの、久しぶりでうれしいです。
  < 僕もです。正直、登録するまではかなり迷いました。
  > 私もです。自分のために時間を使っていいのかなって。
  < 親が笑っているのがいちばんだと、最近やっと思えるようになりました。
  > その言葉、覚えておきます。
  < もしよければ、今度お昼にお茶でもいかがですか？
  > ぜひ。水曜の午後なら時間が取れそうです。
  < では水曜の13:30に、駅前の喫茶店はどうでしょう。
  > 大丈夫です。15時には出ないといけないのですが、いいですか？
  < もちろんです。急な予定変更も遠慮なく言ってくださいね。
  > ありがとうございます。楽しみにしています☺️
  < こちらこそ。おやすみなさい。
`);
