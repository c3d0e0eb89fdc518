import { z } from 'zod';

/** Safe as one segment of a document path, a storage key or a URL. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
