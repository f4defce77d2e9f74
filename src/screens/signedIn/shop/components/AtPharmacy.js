import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, QueryView, Section } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { useShopPharmacy } from '../useShopPharmacy';
import DeliveryBadge from './DeliveryBadge';
import PharmacyList from './PharmacyList';
import PharmacyPicker from './PharmacyPicker';
import PharmacyRow from './PharmacyRow';

/** Names the pharmacy at hand and calls its child with it, or asks for one first. */
const AtPharmacy = ({ children }) => {
  const { t } = useTranslation();
  const { isPhone, isShort } = useLayout();
  const { query, mustChoose, choose } = useShopPharmacy();
  const [isChanging, setChanging] = useState(false);
  const isCramped = isPhone || isShort;

  if (mustChoose) {
    return (
      <Section grow title={t('shop.pharmacy.choose')}>
        <PharmacyList onPick={choose} />
      </Section>
    );
  }
  return (
    <QueryView quiet query={query}>
      {pharmacy => (
        <>
          <Card padding={0}>
            <PharmacyRow
              pharmacy={pharmacy}
              brief={isCramped}
              trailing={!isCramped && <DeliveryBadge pharmacy={pharmacy} />}
              action={
                <Button
                  kind="link"
                  label={t('shop.pharmacy.change')}
                  accessibleName={t('shop.pharmacy.changeName')}
                  onPress={() => setChanging(true)}
                />
              }
            />
          </Card>
          {children(pharmacy)}
          {isChanging && <PharmacyPicker onPick={choose} onClose={() => setChanging(false)} />}
        </>
      )}
    </QueryView>
  );
};

export default AtPharmacy;
