import {z} from 'zod';
import {idSchema, instantSchema} from '../fields';

/** What every synced record has. Of two copies, the later `updatedAt` wins. */
export const stampedSchema = z.object({id: idSchema, updatedAt: instantSchema});
