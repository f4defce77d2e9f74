import { z } from 'zod';
import { id, instant, plainDate } from '../../../http/replies.js';
import { longTrendReply } from '../../health/readings/replies.js';
import { readingFigures } from '../counterReadings/replies.js';

export const overviewReply = z.object({
  charts: z.array(
    z.object({
      type: z.string(),
      sharedAt: instant.nullable(),
      latestAtCounter: readingFigures.nullable(),
    }),
  ),
  medicinesSharedAt: instant.nullable(),
});

export const chartReply = longTrendReply.extend({
  targets: z.array(z.number()),
  supplies: z.array(z.object({ productId: id, name: z.string(), on: plainDate })),
});

export const sharedReadingsReply = chartReply.extend({
  recent: z.array(readingFigures.extend({ untimed: z.boolean() })),
});
