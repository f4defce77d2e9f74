import { useTranslation } from 'react-i18next';
import { useOweItemsMutation } from '../../../api/owings';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';
import { usePrintOwingSlips } from './usePrintLabels';

/** Gives a function that owes the whole of a dispensing, and prints its slips. */
export const useOweItems = () => {
  const { t } = useTranslation();
  const branchId = useWorkspace().branch.id;
  const [oweItems] = useOweItemsMutation();
  const printSlips = usePrintOwingSlips();

  return async dispensing => {
    await oweItems({ ...dispensing, branchId }).unwrap();
    toast(t('owings.recorded'));
    printSlips({ ...dispensing, branchId });
  };
};
