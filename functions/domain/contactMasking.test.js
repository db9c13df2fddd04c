import fc from 'fast-check';
import { CONTACT_MASK, maskContactDetails } from './contactMasking.js';

const PROPERTY_OPTIONS = { seed: 20270314, numRuns: 500 };

const PHONE_NUMBERS = [
  '090-1234-5678',
  '09012345678',
  '０９０ー１２３４ー５６７８',
  '０９０　１２３４　５６７８',
  '090ｰ1234ｰ5678',
  '090−1234−5678',
  '090一1234一5678',
  '090の1234の5678',
  '090.1234.5678',
  '090・1234・5678',
  '090 - 1234 - 5678',
  '090🌸1234🌸5678',
  '090\u200b1234\u200b5678',
  '0 9 0 1 2 3 4 5 6 7 8',
  '090 12 34 56 78',
  '⓪⑨⓪①②③④⑤⑥⑦⑧',
  '〇九〇一二三四五六七八',
  '○九○ 1234 5678',
  '零九零一二三四五六七八',
  'O9O-1234-5678',
  'ぜろきゅうぜろいちにさんよんごろくななはち',
  'ゼロキュウゼロ・イチニーサンヨン・ゴーロクシチハチ',
  'ぜろきゅうぜろ-1234-5678',
  '090の いちにさんよん 5678',
  'Zero nine zero one two three four five six seven eight',
  '+81 90 1234 5678',
  '＋８１９０１２３４５６７８',
  '+81 (0)90-1234-5678',
  '+81-3-1234-5678',
  '81-90-1234-5678',
  '+1 415 555 0134',
  '03-1234-5678',
  '(03)1234-5678',
  '045（123）4567',
  '0120-123-456',
];
const EMAIL_ADDRESSES = [
  'aoi@example.com',
  'aoi＠example.com',
  'ａｏｉ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'Aoi.Sato+date@mail.Example.co.jp',
  'aoi @ example.com',
  'aoi(at)example(dot)com',
  'aoiアットマークexampleドットjp',
  'aoi☆gmail.com',
  'aoi@icloud',
  '09012345678@docomo.ne.jp',
];
const LINE_LINKS = ['https://line.me/ti/p/AbC-123', 'lin.ee/Xy12ab', 'line://ti/p/@aoi123'];

describe('maskContactDetails', () => {
  test.each([...PHONE_NUMBERS, ...EMAIL_ADDRESSES, ...LINE_LINKS])(
    'masks %s and keeps the surrounding text',
    (contactDetail) => {
      expect(maskContactDetails(`連絡は${contactDetail}まで😊`)).toBe(
        `連絡は${CONTACT_MASK}まで😊`,
      );
    },
  );

  test.each([
    ['LINE ID: ', 'aoi_123', ''],
    ['ＬＩＮＥ　ＩＤ：', 'ａｏｉ＿１２３', 'です'],
    ['LINEのIDは「', 'aoichan', '」です'],
    ['ラインは', 'aoichan', 'です'],
    ['ﾗｲﾝ→', 'aoi.sato', ''],
    ['ラインID\u3000', 'aoichan', ''],
    ['lineid ', 'aoi0314', ''],
    ['My LINE ID is ', 'aoichan', '.'],
    ['add me on line ', '@aoichan', '!'],
  ])('masks the LINE id in %s%s%s', (prefix, lineId, suffix) => {
    expect(maskContactDetails(prefix + lineId + suffix)).toBe(prefix + CONTACT_MASK + suffix);
  });

  test.each([
    '',
    '2027-03-14',
    '2027-03-14 10:30',
    '2027-03-14 2027-03-15',
    '03/14/2027 10:30',
    '05/01、05/02、05/03',
    '10:30-12:00',
    '09:00-10:30 08:00-09:45',
    '¥19,800',
    '10,000,000,000円',
    '4歳と8歳',
    '〒060-0001',
    '一二三さんと二〇二七年に',
    'online',
    'online: aoi_123',
    'オンラインはzoom5で',
    'see online.me/about',
    'The bottom line: kindness matters',
    'Finish line: 10km',
    'Could I have your LINE ID please',
    'LINE ID please',
    'Your LINE ID is what?',
    'まるいしごとに、さんにんでいくしかない',
    '05/01に05/02、05/03',
    'Drop me a line anytime.Thanks',
    'LINEは2027-03-14から使います',
    'See you @ 10.30',
    'ＡＢＣ　ｶﾀｶﾅ ①②③ 👨‍👩‍👧',
  ])('leaves %j unchanged', (text) => {
    expect(maskContactDetails(text)).toBe(text);
  });

  test('masks a phone number that is followed by a character used as a unit', () => {
    expect(maskContactDetails('090-1234-5678月曜なら')).toBe(`${CONTACT_MASK}月曜なら`);
  });

  test.each(['ぜろきゅうぜろいちにさんよんごろくななはち', '+1 415 555 0134', '090-1234-5678'])(
    'keeps the particle に on both sides of %s',
    (phoneNumber) => {
      expect(maskContactDetails(`夜に${phoneNumber}にしてね`)).toBe(`夜に${CONTACT_MASK}にしてね`);
    },
  );

  test('masks each of several contact details', () => {
    expect(maskContactDetails('090-1234-5678 080-1111-2222 / a@example.com')).toBe(
      `${CONTACT_MASK} ${CONTACT_MASK} / ${CONTACT_MASK}`,
    );
  });

  test('masks a phone number that follows another number', () => {
    expect(maskContactDetails('3/14 090-1234-5678 10:30')).toBe(`3/14 ${CONTACT_MASK} 10:30`);
  });

  test('masks any mobile number in either width with any separator', () => {
    const digitGroup = fc.stringMatching(/^\d{4}$/);
    const surroundingText = fc.string({ unit: fc.constantFrom(...'あいう電話です。😊') });
    const separator = fc.constantFrom(
      '',
      '-',
      'ー',
      '－',
      '‐',
      '―',
      ' ',
      '　',
      '.',
      '/',
      '_',
      '〜',
    );
    const mobileNumber = fc
      .tuple(fc.constantFrom('070', '080', '090'), separator, digitGroup, separator, digitGroup)
      .map((parts) => parts.join(''));
    const fullWidthNumber = mobileNumber.map((text) =>
      text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
    );
    fc.assert(
      fc.property(
        surroundingText,
        fc.oneof(mobileNumber, fullWidthNumber),
        surroundingText,
        (prefix, phoneNumber, suffix) => {
          expect(maskContactDetails(prefix + phoneNumber + suffix)).toBe(
            prefix + CONTACT_MASK + suffix,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('leaves any list of dates, times and prices unchanged', () => {
    const instant = fc
      .date({ min: new Date('1950-01-01'), max: new Date('2049-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString());
    const token = fc.oneof(
      instant.map((text) => text.slice(0, 10)),
      instant.map((text) => text.slice(5, 10).replace('-', '/')),
      instant.map((text) => text.slice(11, 16)),
      fc.nat(9_999_999).map((price) => `¥${price.toLocaleString('en-US')}`),
    );
    fc.assert(
      fc.property(fc.array(token), fc.constantFrom(' ', '、', '〜'), (tokens, separator) => {
        const text = tokens.join(separator);
        expect(maskContactDetails(text)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('changes nothing when applied a second time', () => {
    const fragment = fc.oneof(
      fc.constantFrom(...PHONE_NUMBERS, ...EMAIL_ADDRESSES, ...LINE_LINKS, 'LINE ID: aoi_123'),
      fc.string({ unit: 'grapheme', maxLength: 8 }),
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const maskedText = maskContactDetails(fragments.join('、また'));
        expect(maskContactDetails(maskedText)).toBe(maskedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  // Quadratic matching would exceed the test timeout at this length.
  test.each(['a', '1', '0 ', 'a@', 'a.', 'line ', 'ぜろ'])(
    'handles 400,000 repetitions of %j',
    (unit) => {
      const text = unit.repeat(400_000);
      expect(maskContactDetails(text) === text).toBe(true);
    },
  );
});
