import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { isInShop } from '@ambervial/domain/products/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReviewOrderLineMutation } from '../../../../api/orders';
import { useProductQuery } from '../../../../api/products';
import { Button, Row } from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';
import { space } from '../../../../styles/theme';
import ProductPicker from '../../products/components/ProductPicker';
import StockNote from '../../products/components/StockNote';
import SubstituteDialog from './SubstituteDialog';

const LineDecision = ({ line, order: { branchId, lines, version } }) => {
  const { t } = useTranslation();
  const { data: ordered } = useProductQuery({ id: line.productId, branchId });
  const [review] = useReviewOrderLineMutation();
  const [isRejecting, setRejecting] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const [substitute, setSubstitute] = useState();
  const named = { name: line.name };
  const decide = decision => review({ id: line.id, version, ...decision });

  return (
    <>
      <Row style={styles.stock}>
        {ordered && <StockNote units={ordered.sellable} looseUnits={ordered.sellableLoose} />}
      </Row>
      <Row wrap gap={2}>
        <Button
          kind="danger"
          label={t('review.reject.button')}
          accessibleName={t('review.reject.title', named)}
          onPress={() => setRejecting(true)}
        />
        <Button
          kind="secondary"
          label={t('review.substitute')}
          accessibleName={t('review.substituteNamed', named)}
          disabled={!ordered}
          onPress={() => setPicking(true)}
        />
        <Button
          grow
          icon="check"
          label={t('review.approve')}
          accessibleName={t('review.approveNamed', named)}
          onPress={() => decide({ reviewStatus: 'approved' })}
        />
      </Row>
      {isRejecting && (
        <ReasonDialog
          texts="review.reject"
          values={named}
          onSubmit={reviewNote => decide({ reviewStatus: 'rejected', reviewNote })}
          onClose={() => setRejecting(false)}
        />
      )}
      {isPicking && (
        <ProductPicker
          title={t('review.substituteTitle', named)}
          params={{ branchId, inStock: true }}
          lines={lines.filter(({ id }) => id !== line.id).map(supplyOf)}
          whyNot={product => !isInShop(product) && t('review.counterOnly')}
          initialSearch={ordered.genericName ?? ordered.name}
          onPick={setSubstitute}
          onClose={() => setPicking(false)}
        />
      )}
      {substitute && (
        <SubstituteDialog
          {...{ line, ordered, substitute }}
          onSubmit={decide}
          onClose={() => setSubstitute(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The buttons must not move when the stock has loaded.
  stock: { minHeight: space(6) },
});

export default LineDecision;
