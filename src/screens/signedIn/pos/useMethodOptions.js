import { PAYMENT_METHODS, SALE_METHODS } from '@ambervial/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = {
  cash: 'cash-multiple',
  mobile_money: 'cellphone',
  card: 'credit-card',
  insurance: 'shield-plus',
  account: 'notebook-outline',
};

const methodsWith = account => (account ? SALE_METHODS : PAYMENT_METHODS);

export const useMethodOptions = account => {
  const { t } = useTranslation();
  const methods = methodsWith(account);
  return useMemo(
    () =>
      methods.map(value => ({
        value,
        label: t(`terms.method.${value}`),
        icon: ICONS[value],
      })),
    [t, methods],
  );
};

/** The method chosen for a cart, unless it has gone with the cart's patient. */
export const methodOfCart = ({ method }, account) =>
  methodsWith(account).includes(method) ? method : 'cash';
