import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { isInShop } from '@ambervial/domain/products/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReviewOrderLineMutation } from '../../../../api/orders';
import { useProductQuery } from '../../../../api/products';
import { Button, Row, Toggle } from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';
import { space } from '../../../../styles/theme';
import ProductPicker from '../../products/components/ProductPicker';
import StockNote from '../../products/components/StockNote';
import AlertList from '../../safety/components/AlertList';
import OverrideDialog from '../../safety/components/OverrideDialog';
import ItemOnFile from './ItemOnFile';
import SubstituteDialog from './SubstituteDialog';

const LineDecision = ({ line, order, checks }) => {
  const { branchId, lines, version, patientId } = order;
  const { item, spare, substitute, plan } = line;
  const { t } = useTranslation();
  const { data: ordered } = useProductQuery({ id: line.productId, branchId });
  const [review] = useReviewOrderLineMutation();
  const [isRejecting, setRejecting] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const [answering, setAnswering] = useState();
  const named = { name: line.name };
  const lacksRecord = isForSomeoneElse(order) && !patientId;
  const unanswered =
    patientId && checks.unanswered.find(alert => alert.productIds.includes(line.productId));

  const decide = decision =>
    review({
      id: line.id,
      version,
      ...decision,
      prescriptionItemId: item?.id,
      overrides: checks.overrides,
    });

  return (
    <>
      {spare && (
        <Toggle
          label={t('repeats.review.drawOn')}
          value={item === spare}
          onChange={drawsOnSpare => plan({ drawsOnSpare })}
        />
      )}
      {item && <ItemOnFile item={item} />}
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
          disabled={!ordered || lacksRecord}
          onPress={() => setPicking(true)}
        />
        <Button
          grow
          icon="check"
          label={t('review.approve')}
          accessibleName={t('review.approveNamed', named)}
          disabled={lacksRecord}
          onPress={() =>
            unanswered ? setAnswering(unanswered) : decide({ reviewStatus: 'approved' })
          }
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
          currentId={line.substituteProductId}
          lines={lines.filter(({ id }) => id !== line.id).map(supplyOf)}
          whyNot={product => !isInShop(product) && t('review.counterOnly')}
          initialSearch={ordered.genericName ?? ordered.name}
          onPick={product => plan({ substitute: product })}
          onClose={() => setPicking(false)}
        />
      )}
      {substitute && (
        <SubstituteDialog
          {...{ line, ordered }}
          substitute={
            item && substitute.packSize > 1 ? { ...substitute, sellLoose: true } : substitute
          }
          onSubmit={decide}
          onClose={() => plan({ substitute: undefined })}
        >
          <AlertList checks={checks} productId={substitute.id} />
        </SubstituteDialog>
      )}
      {answering && (
        <OverrideDialog checks={checks} alert={answering} onClose={() => setAnswering(undefined)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The buttons must not move when the stock has loaded.
  stock: { minHeight: space(6) },
});

export default LineDecision;
