import { useTranslation } from 'react-i18next';
import { useCancelStocktakeMutation, usePostStocktakeMutation } from '../../../../api/stocktakes';
import { Button, ConfirmButton } from '../../../../components';
import { describeTotals } from '../describeTotals';

/** Posting is offered only while the differences are in view, after any questions. */
const StocktakeActions = ({ stocktake, tab, reviewTab, onReview }) => {
  const { t } = useTranslation();
  const [post] = usePostStocktakeMutation();
  const [cancel] = useCancelStocktakeMutation();
  const { id, version, questions, counted } = stocktake;
  const asks = reviewTab === 'questions';

  return (
    <>
      <ConfirmButton
        label={t('inventory.stocktake.cancel')}
        title={t('inventory.stocktake.cancelTitle')}
        message={t('inventory.stocktake.cancelMessage')}
        onConfirm={() => cancel(id)}
      />
      {tab === 'differences' && !asks ? (
        <ConfirmButton
          kind="primary"
          disabled={counted === 0}
          label={t('inventory.stocktake.post')}
          title={t('inventory.stocktake.postTitle')}
          message={t('inventory.stocktake.postMessage', describeTotals(stocktake, t))}
          onConfirm={() => post({ id, version, questions })}
        />
      ) : (
        <Button
          disabled={counted === 0}
          label={t(asks ? 'inventory.stocktake.checkQuestions' : 'inventory.stocktake.review')}
          onPress={onReview}
        />
      )}
    </>
  );
};

export default StocktakeActions;
