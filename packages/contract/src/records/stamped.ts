import {z} from 'zod';
import {idSchema, instantSchema} from '../fields';

/** What every synced record has. Of two copies, the later `updatedAt` wins. */
export const stampedSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  /** Each device's last write that this version builds on, by which a phone knows a conflict. */
  edits: z
    .record(idSchema, z.int())
    .refine(edits => Object.keys(edits).length <= 16)
    .optional(),
});
