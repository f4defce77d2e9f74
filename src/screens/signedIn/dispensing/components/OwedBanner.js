import { useTranslation } from 'react-i18next';
import { useStockElsewhereQuery } from '../../../../api/sales';
import { Banner } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const OwedBanner = ({ plan: { product, quantity, owed, isShort } }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const { currentData: branches = [] } = useStockElsewhereQuery(
    { productId: product.id, branchId: branch.id },
    { skip: !isShort },
  );
  const elsewhere = branches.map(({ branchName, sellable, sellableLoose }) =>
    sellable > 0
      ? t('dispensing.owed.boxesAt', { branchName, count: sellable })
      : t('dispensing.owed.looseAt', { branchName, units: sellableLoose }),
  );

  return (
    <Banner
      tone="caution"
      icon="clock-outline"
      title={t(quantity.unitsNow > 0 ? 'dispensing.owed.part' : 'dispensing.owed.all', {
        now: quantity.unitsNow,
        owed,
      })}
      message={isShort && [...elsewhere, t('dispensing.owed.toOrder')].join(' ')}
    />
  );
};

export default OwedBanner;
