import { DAY_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';

export const inLastDays = days => ({ [Op.gt]: new Date(Date.now() - days * DAY_MS) });
