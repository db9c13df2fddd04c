import { buildMessageRows } from './buildMessageRows.js';

const getTime = (day, hour, minute, second = 0) =>
  new Date(2027, 0, day, hour, minute, second).getTime();

function buildRows(messages, options) {
  const storedMessages = messages.map((fields, index) => ({
    id: `message${index}`,
    body: 'Hello',
    senderId: 'member',
    sentAt: getTime(10, 12, index),
    readAt: null,
    deliveryStatus: 'delivered',
    ...fields,
  }));
  return buildMessageRows({
    messages: storedMessages.reverse(),
    queueEntries: [],
    memberId: 'member',
    hasOlderMessages: false,
    ...options,
  });
}

const selectField = (rows, fieldName) => rows.map((row) => row[fieldName]);

test('starts a day at the first message and at local midnight', () => {
  const times = [getTime(9, 23, 58), getTime(9, 23, 59), getTime(10, 0, 0)];
  const rows = buildRows(times.map((sentAt) => ({ sentAt })));
  expect(selectField(rows, 'isFirstOfDay')).toEqual([true, false, true]);
});

test('does not start a day at the top while older messages remain', () => {
  expect(buildRows([{}], { hasOlderMessages: true })).toMatchObject([{ isFirstOfDay: false }]);
});

test('groups consecutive messages of one sender that are under a minute apart', () => {
  const rows = buildRows([
    { sentAt: getTime(10, 12, 0, 0) },
    { sentAt: getTime(10, 12, 0, 59) },
    { sentAt: getTime(10, 12, 1, 59) },
    { sentAt: getTime(10, 12, 2, 0), senderId: 'partner' },
  ]);
  expect(selectField(rows, 'isLastOfGroup')).toEqual([false, true, true, true]);
});

test('shows every own message up to the newest read one as read', () => {
  const rows = buildRows([{}, { readAt: 1 }, {}, { senderId: 'partner', readAt: 1 }]);
  expect(selectField(rows, 'status')).toEqual(['read', 'read', 'sent', 'received']);
});

test('never shows a rejected message as read', () => {
  const rejection = { deliveryStatus: 'rejected', errorCode: 'messageRateLimited' };
  expect(buildRows([rejection, { readAt: 1 }])[0]).toMatchObject({
    status: 'rejected',
    errorCode: 'messageRateLimited',
  });
});

test('puts queued messages last, and shows a stored one only once', () => {
  const queueEntries = ['message0', 'queued'].map((id) => ({ id, queuedAt: 0, status: 'failed' }));
  expect(buildRows([{}], { queueEntries })).toMatchObject([
    { id: 'message0', status: 'sent' },
    { id: 'queued', status: 'failed' },
  ]);
});
