import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { openWorkspace } from '../redux/openWorkspace';

/**
 * Opens a membership's workspace afresh when an admin changes its role or branch. While it `isReopening`, the
 * cache still holds what the old role could see. After that it `hasChanged`, until the news is dismissed.
 */
export const useRoleChange = ({ id, role, branchId } = {}) => {
  const dispatch = useDispatch();
  const grant = `${role} ${branchId}`;
  const [opened, setOpened] = useState({ grant, hasChanged: false });
  const isReopening = opened.grant !== grant;

  useEffect(() => {
    if (isReopening) {
      dispatch(openWorkspace(id)).then(() => setOpened({ grant, hasChanged: true }));
    }
  }, [dispatch, id, grant, isReopening]);

  return {
    isReopening,
    hasChanged: opened.hasChanged,
    dismiss: () => setOpened({ grant, hasChanged: false }),
  };
};
