import {
  suggestedDraftsSchema,
  suggestionQuerySchema,
} from '@ambervial/domain/schemas/procurement';
import { canRead, canWrite } from '../../../http/access.js';
import { draftSuggestions, listSuggestions } from './suggestions.js';

export default [
  {
    call: 'GET /suggested-orders',
    summary: 'What a branch should order, with the figures behind each quantity',
    access: canRead('procurement'),
    query: suggestionQuerySchema,
    handle: ({ staff, query }) => listSuggestions(staff, query),
  },
  {
    call: 'POST /suggested-orders/drafts',
    summary: 'Turns the suggestions into a draft for each product’s last supplier',
    access: canWrite('procurement'),
    creates: true,
    body: suggestedDraftsSchema,
    handle: ({ staff, body }) => draftSuggestions(staff, body),
  },
];
