import * as v from 'valibot';

import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { createListSchema, emptyInputSchema, uuidSchema } from '../../domain/schemas/common.js';
import { deletePhoto } from './deletePhoto.js';
import { listOwnPhotos } from './listOwnPhotos.js';
import { reorderPhotos } from './reorderPhotos.js';

export const photoOperations = {
  listOwnPhotos: { access: 'member', schema: emptyInputSchema, handler: listOwnPhotos },
  reorderPhotos: {
    access: 'member',
    schema: v.object({ photoIds: createListSchema(uuidSchema, MAX_PHOTO_COUNT) }),
    handler: reorderPhotos,
  },
  deletePhoto: {
    access: 'member',
    schema: v.object({ photoId: uuidSchema }),
    handler: deletePhoto,
  },
};
