import { FIGURES } from '@ambervial/domain/followUp/programFigures';
import { z } from 'zod';
import { plainDate } from '../../../http/replies.js';

export const programMonthReply = z
  .object({
    month: plainDate,
    ...Object.fromEntries(FIGURES.map(figure => [figure, z.int().nullable()])),
  })
  .meta({ id: 'ProgramMonth' });
