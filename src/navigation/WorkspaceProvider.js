import { roleCan } from '@ambervial/domain/roles';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useMeQuery } from '../api/me';
import { Skeleton } from '../components';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useQueueSender } from '../hooks/useQueueSender';
import { WorkspaceContext } from '../hooks/useWorkspace';
import i18n from '../i18n';
import UnreachableScreen from '../screens/signedIn/workspaces/UnreachableScreen';

const describeWorkspace = (me, { membershipId, branchId }) => {
  const membership = me.memberships.find(({ id }) => id === membershipId);
  const { tenant, branches } = membership ?? {};
  const branch = branches?.find(({ id }) => id === branchId) ?? branches?.[0];
  const can = (action, ...modules) => roleCan(membership?.role, action, ...modules);
  return { ...me, membership, tenant, branches, branch, can };
};

const WorkspaceProvider = ({ children }) => {
  const me = useMeQuery();
  const choice = useSelector(state => state.workspace);
  const workspace = useMemo(() => me.data && describeWorkspace(me.data, choice), [me.data, choice]);
  const language = me.data?.profile.language;

  useLiveUpdates();
  useQueueSender();
  useEffect(() => {
    if (language) {
      i18n.changeLanguage(language);
    }
  }, [language]);

  if (!workspace) {
    return me.error ? <UnreachableScreen query={me} /> : <Skeleton />;
  }
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
};

export default WorkspaceProvider;
