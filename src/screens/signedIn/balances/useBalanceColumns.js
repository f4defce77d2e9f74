import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import BalanceBadge from './components/BalanceBadge';

/** The columns of a table of parties: the one that names them, then each balance and how it stands. */
export const useBalanceColumns = nameColumn => {
  const { t } = useTranslation();
  const { money } = useFormat();

  return [
    { ...nameColumn, weight: useLayout().isPhone ? 1.3 : 2 },
    { title: t('balances.owed'), isNumber: true, render: ({ balance }) => money(balance) },
    { title: t('suppliers.status'), isMinor: true, render: party => <BalanceBadge of={party} /> },
  ];
};
