import { useDispatch } from 'react-redux';
import { useMeQuery } from '../../../api/me';
import { openWorkspace } from '../../../redux/openWorkspace';

/** Gives a function that opens a membership which the server has only just made. */
export const useOpenNewWorkspace = () => {
  const dispatch = useDispatch();
  const { refetch } = useMeQuery();

  return async membershipId => {
    await refetch();
    await dispatch(openWorkspace(membershipId));
  };
};
