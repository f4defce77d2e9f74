import { dateIn } from '@ambervial/domain/time';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** Today's date in the open workspace's zone. It turns over at midnight. */
export const useToday = () => dateIn(useNow(), useFormat().timeZone);
