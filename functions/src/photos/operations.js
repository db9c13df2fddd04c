import * as v from 'valibot';

import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { emptyInputSchema } from '../../domain/schemas/common.js';
import { deletePhoto } from './deletePhoto.js';
import { listOwnPhotos } from './listOwnPhotos.js';
import { photoIdSchema } from './photoIdSchema.js';
import { reorderPhotos } from './reorderPhotos.js';

export const photoOperations = {
  listOwnPhotos: { access: 'member', schema: emptyInputSchema, handler: listOwnPhotos },
  reorderPhotos: {
    access: 'member',
    schema: v.object({ photoIds: v.pipe(v.array(photoIdSchema), v.maxLength(MAX_PHOTO_COUNT)) }),
    handler: reorderPhotos,
  },
  deletePhoto: {
    access: 'member',
    schema: v.object({ photoId: photoIdSchema }),
    handler: deletePhoto,
  },
};
