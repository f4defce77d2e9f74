import { roleCan } from '@ambervial/domain/roles';
import { useLayoutEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { api } from '../api/api';
import { useMeQuery } from '../api/me';
import { Skeleton } from '../components';
import { useCatalogueCleanUp } from '../hooks/useCatalogueCleanUp';
import { useDeliveryPaymentSender } from '../hooks/useDeliveryPaymentSender';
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
  const dispatch = useDispatch();
  const me = useMeQuery();
  // Saving a cart copies every stored slice, which must not redraw every screen.
  const choice = useSelector(state => state.workspace, shallowEqual);
  const workspace = useMemo(() => me.data && describeWorkspace(me.data, choice), [me.data, choice]);
  const language = me.data?.profile.language;

  useLiveUpdates();
  useQueueSender();
  useDeliveryPaymentSender(choice.membershipId);
  useCatalogueCleanUp(me.data?.memberships);
  // Before any screen asks the server, which words notices in the language of the request.
  useLayoutEffect(() => {
    if (language && language !== i18n.resolvedLanguage) {
      i18n.changeLanguage(language);
      dispatch(api.util.invalidateTags(['notice']));
    }
  }, [dispatch, language]);

  if (!workspace) {
    return me.error ? <UnreachableScreen query={me} /> : <Skeleton />;
  }
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
};

export default WorkspaceProvider;
