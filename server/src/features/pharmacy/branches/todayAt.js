import { dateIn } from '@ambervial/domain/time';

export const todayAt = branch => dateIn(Date.now(), branch.timeZone);
