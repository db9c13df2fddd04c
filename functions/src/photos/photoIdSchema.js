import * as v from 'valibot';

import { documentIdSchema } from '../../domain/schemas/common.js';
import { createThumbnailKey } from '../media/photoFiles.js';

/** The id is the end of a storage key, where it must not name another photo's thumbnail. */
export const photoIdSchema = v.pipe(
  documentIdSchema,
  v.check((photoId) => !photoId.endsWith(createThumbnailKey(''))),
);
