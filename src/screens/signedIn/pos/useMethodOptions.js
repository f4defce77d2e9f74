import { PAYMENT_METHODS } from '@ambervial/domain/money';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = {
  cash: 'cash-multiple',
  mobile_money: 'cellphone',
  card: 'credit-card',
  insurance: 'shield-plus',
};

export const useMethodOptions = () => {
  const { t } = useTranslation();
  return useMemo(
    () =>
      PAYMENT_METHODS.map(value => ({
        value,
        label: t(`terms.method.${value}`),
        icon: ICONS[value],
      })),
    [t],
  );
};
