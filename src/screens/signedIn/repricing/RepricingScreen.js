import { useTranslation } from 'react-i18next';
import { useRepricingQuery } from '../../../api/prices';
import { LoadedScreen, Screen } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { describeRepricing } from '../prices/describeRepricing';
import RepricingActions from './components/RepricingActions';
import RepricingLines from './components/RepricingLines';
import RepricingSummary from './components/RepricingSummary';

/** A repricing's preview before it is applied, and its record afterwards. */
const RepricingScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useWorkspace();
  const query = useRepricingQuery(route.params.id);

  return (
    <LoadedScreen title={t('prices.newPrices')} query={query}>
      {repricing => (
        <Screen
          narrow
          fixed
          title={t('prices.newPrices')}
          subtitle={describeRepricing(repricing, t, format)}
          footer={can('write', 'inventory') && <RepricingActions repricing={repricing} />}
        >
          <RepricingSummary repricing={repricing} />
          <RepricingLines id={repricing.id} />
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default RepricingScreen;
