import * as v from 'valibot';

import { ID_DOCUMENT_TYPES } from '../../domain/enums.js';
import { uuidSchema } from '../../domain/schemas/common.js';
import { createPhoto } from '../photos/createPhoto.js';
import { submitIdDocuments } from '../verification/submitIdDocuments.js';

/** The operations that load sharp. Nothing in `apiOperations` may import their handlers. */
export const uploadOperations = {
  createPhoto: {
    access: 'member',
    schema: v.object({
      photoId: uuidSchema,
      imageBase64: v.string(),
      replacedPhotoId: v.nullish(uuidSchema),
    }),
    rateLimit: 'uploads',
    handler: createPhoto,
  },
  submitIdDocuments: {
    access: 'member',
    schema: v.object({
      submissionId: uuidSchema,
      documentType: v.picklist(ID_DOCUMENT_TYPES),
      documentBase64: v.string(),
      selfieBase64: v.string(),
    }),
    rateLimit: 'uploads',
    handler: submitIdDocuments,
  },
};
