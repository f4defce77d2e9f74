import { useTranslation } from 'react-i18next';
import { useShiftsInfiniteQuery } from '../../../api/shifts';
import { BranchPicker, EmptyState, PagedList, Screen } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ShiftRow from './components/ShiftRow';

const renderShift = shift => <ShiftRow shift={shift} />;

const ShiftsScreen = () => {
  const { t } = useTranslation();
  const { branch, can } = useWorkspace();
  const shifts = useShiftsInfiniteQuery({ branchId: branch.id });

  return (
    <Screen
      fixed
      narrow
      title={t(can('read', 'finance') ? 'shifts.title' : 'shifts.mine')}
      badge={<BranchPicker />}
    >
      <PagedList
        query={shifts}
        empty={
          <EmptyState
            icon="account-clock"
            title={t('shifts.none')}
            message={t('shifts.noneHint')}
          />
        }
        renderItem={renderShift}
      />
    </Screen>
  );
};

export default ShiftsScreen;
