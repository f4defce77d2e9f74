import { useTranslation } from 'react-i18next';
import { useInsurerQuery } from '../../../api/insurers';
import { Screen, Tabs, ToolButton } from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import ClaimList from './components/ClaimList';
import InsurerActions from './components/InsurerActions';
import InsurerStatement from './components/InsurerStatement';

const TABS = { claims: ClaimList, statement: InsurerStatement };

const InsurerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, tab = 'claims' } = route.params;
  const insurer = useInsurerQuery(id).currentData;
  const tabs = useOptions('insurers.tab', Object.keys(TABS));
  const show = chosen => navigation.setParams({ tab: chosen });
  const Content = TABS[tab];

  return (
    <Screen
      fixed
      title={insurer?.name ?? t('insurers.insurer')}
      tabs={<Tabs options={tabs} value={tab} onChange={show} />}
      action={insurer && <InsurerActions as={ToolButton} insurer={insurer} />}
    >
      <Content insurerId={id} />
    </Screen>
  );
};

export default InsurerScreen;
