import * as v from 'valibot';

import { ID_DOCUMENT_TYPES } from '../../domain/enums.js';
import { documentIdSchema } from '../../domain/schemas/common.js';
import { createPhoto } from '../photos/createPhoto.js';
import { photoIdSchema } from '../photos/photoIdSchema.js';
import { submitIdDocuments } from '../verification/submitIdDocuments.js';

/** The operations that load sharp. Nothing in `apiOperations` may import their handlers. */
export const uploadOperations = {
  createPhoto: {
    access: 'member',
    schema: v.object({
      photoId: photoIdSchema,
      imageBase64: v.string(),
      replacedPhotoId: v.nullish(photoIdSchema),
    }),
    rateLimit: 'uploads',
    handler: createPhoto,
  },
  submitIdDocuments: {
    access: 'member',
    schema: v.object({
      submissionId: documentIdSchema,
      documentType: v.picklist(ID_DOCUMENT_TYPES),
      documentBase64: v.string(),
      selfieBase64: v.string(),
    }),
    rateLimit: 'uploads',
    handler: submitIdDocuments,
  },
};
