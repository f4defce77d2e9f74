import { useTranslation } from 'react-i18next';
import { useCancelStocktakeMutation, usePostStocktakeMutation } from '../../../../api/stocktakes';
import { Button, ConfirmButton } from '../../../../components';

/** Posting is offered only while the differences are in view. */
const StocktakeActions = ({ stocktake, isReviewing, onReview }) => {
  const { t } = useTranslation();
  const [post] = usePostStocktakeMutation();
  const [cancel] = useCancelStocktakeMutation();
  const { id, version, counted, shortQty, overQty } = stocktake;

  return (
    <>
      <ConfirmButton
        label={t('inventory.stocktake.cancel')}
        title={t('inventory.stocktake.cancelTitle')}
        message={t('inventory.stocktake.cancelMessage')}
        onConfirm={() => cancel(id)}
      />
      {isReviewing ? (
        <ConfirmButton
          kind="primary"
          disabled={counted === 0}
          label={t('inventory.stocktake.post')}
          title={t('inventory.stocktake.postTitle')}
          message={t('inventory.stocktake.postMessage', { shortQty, overQty })}
          onConfirm={() => post({ id, version })}
        />
      ) : (
        <Button
          disabled={counted === 0}
          label={t('inventory.stocktake.review')}
          onPress={onReview}
        />
      )}
    </>
  );
};

export default StocktakeActions;
