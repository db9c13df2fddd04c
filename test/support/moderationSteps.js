/**
 * A timestamp that sorts before every existing queue item, including those that earlier tests
 * left behind. It keeps a test's own item on the first page of a queue that all tests share.
 */
export const createEarliestTimestamp = () => new Date(-Date.now());

/** Moves the member's pending ID submission to the front of its queue, and returns its id. */
export async function backdateIdSubmission(fixtures, { uid }) {
  const [{ id }] = await fixtures.listDocuments('idSubmissions', 'userId', uid);
  await fixtures.writeDocument(`idSubmissions/${id}`, { submittedAt: createEarliestTimestamp() });
  return id;
}

export async function backdatePhotos(fixtures, { uid }) {
  const createdAt = createEarliestTimestamp();
  for (const { id, order } of await fixtures.listDocuments('photos', 'userId', uid)) {
    await fixtures.writeDocument(`photos/${id}`, { createdAt: new Date(+createdAt + order) });
  }
}

/** Shows the item that the queue's list names `title`, so that no other test's item is decided. */
export async function openQueueItem(app, queueName, title) {
  await app.pressControl(app.t(`moderation.queues.${queueName}.tab`));
  await app.pressControl(/^(Show the queue|一覧を表示)/);
  await app.pressControl(title);
  await app.waitForTextToDisappear(app.t(`moderation.queues.${queueName}.title`));
}

/** Goes from the console to the page of the member whom `query` finds as `rowName`. */
export async function openMemberPage(app, query, rowName) {
  await app.pressControl(app.t('moderation.menu.title'));
  await app.pressControl(app.t('moderation.lookup.title'));
  await app.fillField(app.t('moderation.lookup.field'), query);
  await app.pressControl(rowName);
  await app.waitForText(app.t('moderation.facts.joined'));
}
