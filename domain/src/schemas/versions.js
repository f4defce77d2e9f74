import { z } from 'zod';
import { optional } from './fields.js';

const version = z.number().int();

/** The version of a record that the person saw when they decided. */
export const seenVersionSchema = z.object({ version: optional(version) });

/** For a call that has no meaning without it, such as accepting an offer. */
export const requiredVersionSchema = z.object({ version });
