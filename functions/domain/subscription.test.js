import { calculateSubscriptionEnd, isSubscriptionActive } from './subscription.js';

const parseJst = (localTime) => new Date(`${localTime}+09:00`);

describe('calculateSubscriptionEnd', () => {
  test.each([
    ['m1', '2027-03-14T10:30', '2027-04-14T10:30'],
    ['m3', '2027-11-30T10:30', '2028-02-29T10:30'],
    ['m6', '2027-08-31T23:59', '2028-02-29T23:59'],
    ['m12', '2028-02-29T12:00', '2029-02-28T12:00'],
    ['m1', '2027-01-31T12:00', '2027-02-28T12:00'],
    ['m1', '2027-01-31T00:30', '2027-02-28T00:30'],
    ['m1', '2027-03-01T00:30', '2027-04-01T00:30'],
  ])('ends %s bought at %s JST at %s JST', (plan, purchasedAt, expectedEnd) => {
    const endsAt = calculateSubscriptionEnd({
      plan,
      currentEndsAt: null,
      now: parseJst(purchasedAt),
    });
    expect(endsAt).toStrictEqual(parseJst(expectedEnd));
  });

  test.each([
    ['extends a renewal from the current end', '2027-03-20T08:00', '2027-04-20T08:00'],
    ['starts a purchase after expiry now', '2027-03-01T08:00', '2027-04-14T10:30'],
  ])('%s', (_title, currentEnd, expectedEnd) => {
    const endsAt = calculateSubscriptionEnd({
      plan: 'm1',
      currentEndsAt: parseJst(currentEnd),
      now: parseJst('2027-03-14T10:30'),
    });
    expect(endsAt).toEqual(parseJst(expectedEnd));
  });

  test('throws for an unknown plan', () => {
    expect(() => calculateSubscriptionEnd({ plan: 'm2', now: new Date() })).toThrow('got m2');
  });
});

describe('isSubscriptionActive', () => {
  const now = new Date(1000);

  test.each([
    [{ active: true, endsAt: 1001 }, true],
    [{ active: true, endsAt: new Date(1001) }, true],
    [{ active: true, endsAt: 1000 }, false],
    [{ active: false, endsAt: 1001 }, false],
    [null, false],
  ])('maps %j to %s at 1000 ms', (subscription, expectedResult) => {
    expect(isSubscriptionActive(subscription, now)).toBe(expectedResult);
  });
});
