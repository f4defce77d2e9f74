import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PayDialog from './PayDialog';

/** What this role may do with a supplier, as Buttons or `as` another kind. */
const SupplierActions = ({ supplier, as: Action = Button, ...look }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const navigation = useNavigation();
  const [isPaying, setPaying] = useState(false);
  const buys = can('write', 'procurement');

  const action = (name, icon, onPress) => (
    <Action
      kind="secondary"
      icon={Action === Button ? undefined : icon}
      label={t(`suppliers.${name}`)}
      onPress={onPress}
      {...look}
    />
  );
  const opening = screen => () => navigation.navigate(screen, { supplierId: supplier.id });

  return (
    <>
      {buys && action('sendBack', 'truck-minus-outline', opening('SupplierReturnForm'))}
      {buys && !supplier.archived && action('newOrder', 'plus', opening('PurchaseOrderForm'))}
      {can('write', 'finance') && action('pay', 'cash', () => setPaying(true))}
      {isPaying && <PayDialog supplier={supplier} onClose={() => setPaying(false)} />}
    </>
  );
};

export default SupplierActions;
