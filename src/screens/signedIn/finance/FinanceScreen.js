import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchPicker, Screen, Tabs, ToolButton } from '../../../components';
import { useOpenRow } from '../../../hooks/useOpenRow';
import { useOptions } from '../../../hooks/useOptions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import DayCloses from './components/DayCloses';
import ExpenseDialog from './components/ExpenseDialog';
import Expenses from './components/Expenses';
import OpenTill from './components/OpenTill';
import Owed, { useOwedParts } from './components/Owed';
import Takings from './components/Takings';

const TABS = {
  till: { Content: OpenTill },
  takings: { Content: Takings },
  expenses: { Content: Expenses, fixed: true },
  closes: { Content: DayCloses, fixed: true },
  owed: { Content: Owed, fixed: true },
};

const FinanceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const isOwed = useOwedParts().length > 0;
  const tabs = useOptions(
    'finance.tab',
    Object.keys(TABS).filter(name => name !== 'owed' || isOwed),
  );
  const tab = route.params?.tab ?? 'till';
  const setTab = chosen => navigation.setParams({ tab: chosen });
  const [openClose, setOpenClose] = useOpenRow(branch.id);
  const [isAddingExpense, setAddingExpense] = useState(false);
  const { Content, fixed } = TABS[tab];

  const showClose = close => {
    setOpenClose(close);
    setTab('closes');
  };

  return (
    <Screen
      fixed={fixed}
      title={t('common.section.Finance')}
      badge={<BranchPicker />}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      action={
        <ToolButton
          icon="plus"
          label={t('finance.addExpense')}
          onPress={() => setAddingExpense(true)}
        />
      }
    >
      <Content branchId={branch.id} openClose={openClose} onShowClose={showClose} />
      {isAddingExpense && <ExpenseDialog onClose={() => setAddingExpense(false)} />}
    </Screen>
  );
};

export default FinanceScreen;
