import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import BalanceBadge from './components/BalanceBadge';

/** The columns of a table of parties: the one that names them, then each balance and how it stands. */
export const useBalanceColumns = ({ title, render, detail }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { isPhone } = useLayout();

  return useMemo(
    () => [
      { title, render, detail, weight: isPhone ? 1.3 : 2 },
      { title: t('balances.owed'), isNumber: true, render: ({ balance }) => money(balance) },
      { title: t('suppliers.status'), isMinor: true, render: party => <BalanceBadge of={party} /> },
    ],
    [t, money, isPhone, title, render, detail],
  );
};
