const MESSAGE_INTERVAL_MS = 120_000;

/** Stores the man's already read messages "Message 1" to "Message <messageCount>". */
export function writeMessageHistory(fixtures, { woman, man, matchId }, messageCount, fields) {
  return Promise.all(
    Array.from({ length: messageCount }, (_, index) => {
      const sentAt = new Date(Date.now() - (messageCount - index) * MESSAGE_INTERVAL_MS);
      return fixtures.writeDocument(`matches/${matchId}/messages/history${index}`, {
        matchId,
        senderId: man.uid,
        body: `Message ${index + 1}`,
        sentAt,
        readAt: sentAt,
        deliveryStatus: 'delivered',
        readerIds: [woman.uid, man.uid],
        ...fields,
      });
    }),
  );
}
