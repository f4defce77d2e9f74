import { roundCash } from '@ambervial/domain/sales/cashRounding';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** Names the cash that settles an account, where coins cannot make what is `owed`. */
const CoinNote = ({ owed, method }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const inCoins = roundCash(owed, useWorkspace().tenant.cashRounding);

  return (
    method === 'cash' &&
    !inCoins.eq(owed) && (
      <Banner
        icon="cash-multiple"
        message={t('credit.settledInCash', { amount: format.money(inCoins) })}
      />
    )
  );
};

export default CoinNote;
