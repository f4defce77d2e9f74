import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { useDispensingShelvesQuery } from '../../../api/prescriptions';
import { LoadedScreen } from '../../../components';
import FilingForm from './components/FilingForm';

/** Puts the prescription that came with an order on file, starting from the ordered `productIds`. */
const FileFromOrderScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, branchId, productIds } = route.params;
  const orderQuery = useOrderQuery(id);
  const shelves = useDispensingShelvesQuery({ branchId, productIds });
  const title = t('repeats.review.fileTitle');

  return (
    <LoadedScreen title={title} query={orderQuery}>
      {order => (
        <LoadedScreen title={title} query={shelves}>
          {({ items }) => (
            <FilingForm title={title} order={order} ordered={items.map(shelf => shelf.product)} />
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
};

export default FileFromOrderScreen;
