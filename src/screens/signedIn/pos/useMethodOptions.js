import { PAYMENT_METHODS, SALE_METHODS } from '@ambervial/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartAccount } from './useCartAccount';

const ICONS = {
  cash: 'cash-multiple',
  mobile_money: 'cellphone',
  card: 'credit-card',
  insurance: 'shield-plus',
  account: 'notebook-outline',
};

export const useMethodOptions = () => {
  const { t } = useTranslation();
  const methods = useCartAccount() ? SALE_METHODS : PAYMENT_METHODS;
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

/** The method chosen for the open cart, unless it has gone with the cart's patient. */
export const useCartMethod = ({ method }) =>
  useMethodOptions().some(({ value }) => value === method) ? method : 'cash';
