import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ProductPicker from '../../products/components/ProductPicker';
import RecallDialog from './RecallDialog';

/** Asks which product, unless it is `given`. */
const RecallButton = ({ given }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isPicking, setPicking] = useState(false);
  const [product, setProduct] = useState();

  return (
    can('write', 'quarantine') && (
      <>
        <Button
          icon="alert-octagon"
          label={t('recalls.new')}
          onPress={() => (given ? setProduct(given) : setPicking(true))}
        />
        {isPicking && (
          <ProductPicker
            title={t('recalls.whichProduct')}
            onPick={setProduct}
            onClose={() => setPicking(false)}
          />
        )}
        {product && <RecallDialog product={product} onClose={() => setProduct(undefined)} />}
      </>
    )
  );
};

export default RecallButton;
