import { MESSAGE_PAGE_SIZE } from '@hidamari/functions/domain/limits.js';
import * as v from 'valibot';
import { getErrorCode } from '../../api/errorCodes.js';

const STORAGE_NAME = 'sendQueue';

const entriesSchema = v.array(
  v.object({
    id: v.string(),
    matchId: v.string(),
    body: v.string(),
    queuedAt: v.number(),
    status: v.picklist(['sending', 'sent', 'failed']),
    errorCode: v.nullable(v.string()),
  }),
);

const isSending = (entry) => entry.status === 'sending';

/**
 * Holds outgoing messages in `storage` and passes them to `sendMessage` one at a time, in order.
 * An entry stays, as 'sent', until the chat's listener has it. A failed one waits for `retry`.
 */
export function createSendQueue({ storage, sendMessage }) {
  const listeners = new Set();
  let isProcessing = false;
  // A send that a restart interrupted is not repeated unasked: it could be days old.
  let entries = (storage.read(STORAGE_NAME, entriesSchema) ?? []).map((entry) =>
    isSending(entry) ? { ...entry, status: 'failed' } : entry,
  );

  function setEntries(newEntries) {
    entries = newEntries;
    storage.write(STORAGE_NAME, entries);
    listeners.forEach((listener) => listener());
  }

  function updateEntries(predicate, changes) {
    if (!entries.some(predicate)) return;
    setEntries(entries.map((entry) => (predicate(entry) ? { ...entry, ...changes } : entry)));
  }

  function removeEntries(predicate) {
    if (entries.some(predicate)) setEntries(entries.filter((entry) => !predicate(entry)));
  }

  async function sendEntry({ id, matchId, body }) {
    try {
      await sendMessage({ id, matchId, body });
      updateEntries((entry) => entry.id === id, { status: 'sent' });
    } catch (error) {
      // The listener has confirmed the message, so only the response was lost.
      if (!entries.some((entry) => entry.id === id)) return;
      // Later messages of the chat fail too, so that none overtakes this one.
      updateEntries((entry) => entry.matchId === matchId && isSending(entry), {
        status: 'failed',
        errorCode: getErrorCode(error),
      });
    }
  }

  async function processEntries() {
    if (isProcessing) return;
    isProcessing = true;
    while (entries.some(isSending)) await sendEntry(entries.find(isSending));
    isProcessing = false;
  }

  function enqueueMessage({ id, matchId, body }) {
    const entry = { id, matchId, body, queuedAt: Date.now(), status: 'sending', errorCode: null };
    setEntries([...entries, entry]);
    return processEntries();
  }

  function retryMessage(id) {
    updateEntries((entry) => entry.id === id && entry.status === 'failed', {
      status: 'sending',
      errorCode: null,
    });
    return processEntries();
  }

  /** Drops the entries that `messages`, the chat's loaded messages, newest first, make redundant. */
  function confirmMessages(matchId, messages) {
    const messageIds = new Set(messages.map(({ id }) => id));
    // A message that was sent while the chat was closed can already be on an older page.
    const pageStartsAt = messages[MESSAGE_PAGE_SIZE - 1]?.sentAt ?? 0;
    const isOnOlderPage = (entry) =>
      entry.matchId === matchId && entry.status === 'sent' && entry.queuedAt < pageStartsAt;
    removeEntries((entry) => messageIds.has(entry.id) || isOnOlderPage(entry));
  }

  function subscribeToEntries(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getEntries: () => entries,
    subscribeToEntries,
    enqueueMessage,
    retryMessage,
    confirmMessages,
    deleteMessage: (id) => removeEntries((entry) => entry.id === id && entry.status === 'failed'),
    stopSending: () => updateEntries(isSending, { status: 'failed' }),
  };
}
