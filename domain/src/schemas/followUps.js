import { z } from 'zod';
import { PROGRAM_NAMES } from '../programs/programs.js';
import { branchChoice, optional, text } from './fields.js';

export const OUTCOMES = ['reached', 'coming_in', 'referred', 'no_answer', 'not_needed'];
export const HIDDEN_DAYS = [7, 30];

export const outcomeSchema = z.object({
  outcome: z.enum(OUTCOMES),
  hiddenDays: z.literal(HIDDEN_DAYS).default(HIDDEN_DAYS[0]),
  note: optional(text(500)),
  // The reasons that the pharmacist saw. One that arose during the call stays on the list.
  keys: optional(z.array(text()).max(200)),
});

export const programFiguresQuery = branchChoice.extend({
  program: z.enum(PROGRAM_NAMES).default('bp'),
});
