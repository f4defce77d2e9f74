import { z } from 'zod';
import { optional } from './fields.js';

/** The version of a record that the person saw when they decided. */
export const seenVersionSchema = z.object({ version: optional(z.number().int()) });
