import { awaitsReview } from '@ambervial/domain/orders/offer';
import { isActive } from '@ambervial/domain/prescriptions/draws';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { isFiledFrom } from '../useItemsOnFile';

/** Offered until the order's photo is on file. It starts from the lines that have no prescription there yet. */
const FileButton = ({ order, lines }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCovered = ({ item }) => item && isActive(item);
  const open = lines.filter(
    line => awaitsReview(line) && !(isCovered(line) && isFiledFrom(order, line.item)),
  );
  const uncovered = open.filter(line => !isCovered(line));
  const productIds = (uncovered.length > 0 ? uncovered : open).map(line => line.productId);
  const { id, branchId } = order;

  return (
    order.prescriptions.length > 0 &&
    productIds.length > 0 && (
      <Button
        kind="secondary"
        icon="file-plus"
        label={t('repeats.review.file')}
        onPress={() => navigation.navigate('FileFromOrder', { id, branchId, productIds })}
      />
    )
  );
};

export default FileButton;
