import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useWorkspace } from '../../hooks/useWorkspace';
import { branchChosen } from '../../redux/slices/workspaceSlice';
import OptionsDialog from '../modals/OptionsDialog';
import Button from './Button';

/** Changes the branch at hand. It shows only to staff who reach several. */
const BranchPicker = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { branch, branches } = useWorkspace();
  const [isOpen, setOpen] = useState(false);

  return (
    branches.length > 1 && (
      <>
        <Button
          kind="link"
          icon="place"
          label={branch.name}
          accessibleName={t('common.changeBranch', { name: branch.name })}
          onPress={() => setOpen(true)}
        />
        {isOpen && (
          <OptionsDialog
            title={t('common.branch')}
            options={branches.map(({ id, name, address }) => ({
              value: id,
              label: name,
              hint: address,
            }))}
            value={branch.id}
            onChange={branchId => dispatch(branchChosen(branchId))}
            onClose={() => setOpen(false)}
          />
        )}
      </>
    )
  );
};

export default BranchPicker;
