import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useWorkspace } from '../../hooks/useWorkspace';
import { branchChosen } from '../../redux/slices/workspaceSlice';
import MenuButton from './MenuButton';

/** Changes the branch at hand. It shows only to staff who reach several. */
const BranchPicker = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { branch, branches } = useWorkspace();

  return (
    branches.length > 1 && (
      <MenuButton
        kind="link"
        icon="map-marker"
        title={t('common.branch')}
        accessibleName={t('common.changeBranch', { name: branch.name })}
        options={branches.map(({ id, name, address }) => ({
          value: id,
          label: name,
          hint: address,
        }))}
        value={branch.id}
        onChange={branchId => dispatch(branchChosen(branchId))}
      />
    )
  );
};

export default memo(BranchPicker);
