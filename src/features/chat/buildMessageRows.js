import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MS = 60_000;

function getDeliveredStatus(message, newestReadSentAt) {
  if (message.deliveryStatus === 'rejected') return 'rejected';
  // Older pages have no listener, but reading a message marks all earlier ones too.
  return message.sentAt <= newestReadSentAt ? 'read' : 'sent';
}

function convertMessages(messages, memberId) {
  const newestReadSentAt =
    messages.find(({ senderId, readAt }) => senderId === memberId && readAt)?.sentAt ?? 0;
  return messages.map((message) => {
    const isOwn = message.senderId === memberId;
    return {
      id: message.id,
      body: message.body,
      sentAt: message.sentAt,
      isOwn,
      isMasked: Boolean(message.isMasked),
      status: isOwn ? getDeliveredStatus(message, newestReadSentAt) : 'received',
      errorCode: message.errorCode ?? null,
    };
  });
}

function convertQueueEntry({ id, body, queuedAt, status, errorCode }) {
  return { id, body, sentAt: queuedAt, isOwn: true, isMasked: false, status, errorCode };
}

function isSameGroup(row, nextRow) {
  return (
    row.status === nextRow.status &&
    !['failed', 'rejected'].includes(row.status) &&
    !row.isMasked &&
    nextRow.sentAt - row.sentAt < GROUP_INTERVAL_MS &&
    isSameDay(row.sentAt, nextRow.sentAt)
  );
}

/**
 * Returns the chat's rows, oldest first, from `messages` (newest first) and its `queueEntries`.
 * Every field is a primitive, so a memoized row renders only when its own content changes.
 */
export function buildMessageRows({ messages, queueEntries, memberId, hasOlderMessages }) {
  const messageIds = new Set(messages.map(({ id }) => id));
  const rows = [
    ...convertMessages(messages, memberId).reverse(),
    ...queueEntries.filter(({ id }) => !messageIds.has(id)).map(convertQueueEntry),
  ];
  return rows.map((row, rowIndex) => {
    const previousRow = rows[rowIndex - 1];
    const nextRow = rows[rowIndex + 1];
    return {
      ...row,
      isFirstOfDay: previousRow ? !isSameDay(previousRow.sentAt, row.sentAt) : !hasOlderMessages,
      isLastOfGroup: !nextRow || !isSameGroup(row, nextRow),
    };
  });
}
