import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useStockElsewhereQuery } from '../../../../api/sales';
import { Banner } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Where to send a customer for a product of which this branch is short. */
const OtherBranches = ({ productId }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const { currentData: branches = [] } = useStockElsewhereQuery(
    { productId, branchId: branch.id },
    { refetchOnMountOrArgChange: true },
  );
  const describe = ({ branchName, sellable, sellableLoose }) =>
    t('pos.elsewhere', {
      branchName,
      quantity: describeQuantity({ qty: sellable, looseQty: sellableLoose }, t),
    });

  return (
    branches.length > 0 && (
      <Banner icon="store-marker-outline" message={branches.map(describe).join(' ')} />
    )
  );
};

export default OtherBranches;
