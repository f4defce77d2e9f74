import { dateIn } from '@ambervial/domain/time';
import { useNow } from '../../../hooks/useNow';
import { useWorkspace } from '../../../hooks/useWorkspace';

export const useBranchToday = () => dateIn(useNow(), useWorkspace().branch.timeZone);
