import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { OperationError } from '../../domain/errors.js';
import { documentIdSchema } from '../../domain/schemas/common.js';
import { parseInput } from '../api/parseInput.js';
import { normalizeImage } from '../media/normalizeImage.js';
import { storeFiles } from '../media/storeFiles.js';
import { getAdRotationReference, MAX_ACTIVE_AD_SLOT_COUNT } from './listActiveAds.js';

const MAX_TITLE_LENGTH = 60;
const MAX_BODY_LENGTH = 160;

function createTextSchema(maxLength) {
  return v.pipe(
    v.string('required'),
    v.trim(),
    v.nonEmpty('required'),
    v.maxLength(maxLength, `must be at most ${maxLength} characters`),
  );
}

function createTranslatedTextSchema(maxLength) {
  return v.object({ ja: createTextSchema(maxLength), en: createTextSchema(maxLength) });
}

const adSlotSchema = v.object({
  slotId: v.optional(documentIdSchema, () => randomUUID()),
  advertiser: createTextSchema(MAX_TITLE_LENGTH),
  title: createTranslatedTextSchema(MAX_TITLE_LENGTH),
  body: createTranslatedTextSchema(MAX_BODY_LENGTH),
  targetUrl: v.pipe(
    v.string('required'),
    v.trim(),
    v.url('must be an https URL'),
    v.startsWith('https://', 'must be an https URL'),
  ),
});

function getAdSlotReference(firestore, slotId) {
  return firestore.collection('adSlots').doc(parseInput(documentIdSchema, slotId));
}

/** Writes the slot, and adds it to or removes it from the rotation. */
async function writeAdSlot(transaction, reference, slot) {
  const rotationReference = getAdRotationReference(reference.firestore);
  const slotsById = (await transaction.get(rotationReference)).data() ?? {};
  if (slot.active) slotsById[reference.id] = slot;
  else delete slotsById[reference.id];
  if (Object.keys(slotsById).length > MAX_ACTIVE_AD_SLOT_COUNT) {
    throw new OperationError(
      'invalidInput',
      `activeSlotCount must be at most ${MAX_ACTIVE_AD_SLOT_COUNT}; deactivate a slot first`,
    );
  }
  transaction.set(reference, slot).set(rotationReference, slotsById);
}

async function readAdSlot(reference, transaction) {
  const slot = await (transaction ? transaction.get(reference) : reference.get());
  if (!slot.exists) throw new OperationError('notFound', `slotId ${reference.id} does not exist`);
  return slot.data();
}

/**
 * Creates an active slot and returns its id. Phones cache the image by its key, so a slot is never
 * edited: an existing `slotId` is left as it is.
 */
export async function createAdSlot(context, { imageBuffer, ...input }) {
  const { firestore } = context;
  const { slotId, ...fields } = parseInput(adSlotSchema, input);
  const documentReference = getAdSlotReference(firestore, slotId);
  if ((await documentReference.get()).exists) return slotId;

  const image = await normalizeImage(imageBuffer);
  const imageKey = `ads/${slotId}`;
  const slot = { ...fields, imageKey, thumbhash: image.thumbhash, active: true };
  await storeFiles(context, {
    buffersByKey: { [imageKey]: image.imageBuffer },
    documentReference,
    createDocument: () =>
      firestore.runTransaction((transaction) => writeAdSlot(transaction, documentReference, slot)),
  });
  return slotId;
}

export async function setAdSlotActive({ firestore }, slotId, active) {
  const reference = getAdSlotReference(firestore, slotId);
  await firestore.runTransaction(async (transaction) => {
    const slot = await readAdSlot(reference, transaction);
    await writeAdSlot(transaction, reference, { ...slot, active });
  });
}

export async function deleteAdSlot({ firestore, mediaStore }, slotId) {
  const reference = getAdSlotReference(firestore, slotId);
  await setAdSlotActive({ firestore }, slotId, false);
  await mediaStore.remove((await readAdSlot(reference)).imageKey);
  await reference.delete();
}

export async function listAdSlots({ firestore }) {
  const slots = await firestore.collection('adSlots').get();
  return slots.docs.map((slot) => ({ id: slot.id, ...slot.data() }));
}
