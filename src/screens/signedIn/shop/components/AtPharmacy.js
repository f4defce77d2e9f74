import { useTranslation } from 'react-i18next';
import { QueryView, Section } from '../../../../components';
import { useShopPharmacy } from '../useShopPharmacy';
import PharmacyList from './PharmacyList';

/** Calls its child with the pharmacy at hand, or asks for one first. */
const AtPharmacy = ({ children }) => {
  const { t } = useTranslation();
  const { query, mustChoose, choose } = useShopPharmacy();

  return mustChoose ? (
    <Section grow title={t('shop.pharmacy.choose')}>
      <PharmacyList onPick={choose} />
    </Section>
  ) : (
    <QueryView quiet query={query}>
      {children}
    </QueryView>
  );
};

export default AtPharmacy;
