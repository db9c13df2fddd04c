// No text takes a parameter: a notification never contains a name or message text.
export const NOTIFICATION_TEXTS = {
  ja: {
    like: { title: 'いいねが届きました', body: 'どんなお相手か見てみましょう。' },
    match: { title: 'マッチングしました', body: 'まずは、あいさつから始めてみませんか。' },
    message: { title: '新しいメッセージ', body: 'トークを開いて読みましょう。' },
    photoReview: { title: '写真を確認しました', body: '結果はマイページでご覧いただけます。' },
    idReview: { title: '本人確認のお知らせ', body: '結果はマイページでご覧いただけます。' },
    proposalReview: {
      title: 'コミュニティの提案を確認しました',
      body: '結果はコミュニティのページでご覧いただけます。',
    },
    planExpiring: {
      title: 'プランの期限が近づいています',
      body: '自動更新はありません。続ける場合は期間を延長してください。',
    },
  },
  en: {
    like: { title: 'You have a new like', body: 'See who it is from.' },
    match: { title: 'You have a new match', body: 'Say hello when you have a moment.' },
    message: { title: 'New message', body: 'Open the chat to read it.' },
    photoReview: { title: 'We have reviewed your photo', body: 'See the result on your profile.' },
    idReview: { title: 'An update on your ID check', body: 'Open it to see the result.' },
    proposalReview: {
      title: 'We have reviewed your community idea',
      body: 'See the result in Communities.',
    },
    planExpiring: {
      title: 'Your plan ends soon',
      body: 'It does not renew by itself. Extend it to keep messaging.',
    },
  },
};
