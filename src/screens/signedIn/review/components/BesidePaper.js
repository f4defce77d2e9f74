import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, EmptyState } from '../../../../components';
import PrescriptionViewer from '../../../../components/orders/PrescriptionViewer';
import { isFiledFrom, useItemsOnFile } from '../useItemsOnFile';

/** Keeps an order's prescription in view, as it was sent or as it is on file, with its children beside or under it. */
const BesidePaper = ({ order, children }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const itemIds = order.lines.flatMap(line => line.prescriptionItemId ?? []);
  const filed = useItemsOnFile(order)
    .filter(item => itemIds.includes(item.id) && !isFiledFrom(order, item))
    .flatMap(item => item.prescription.photos);
  const pages = [...order.prescriptions, ...new Set(filed)];
  const whyNone =
    itemIds.length > 0
      ? {
          icon: 'autorenew',
          title: t('repeats.review.repeat'),
          message: t('repeats.review.repeatHint'),
        }
      : { icon: 'image-off', title: t('review.noImage') };

  return (
    <Column grow gap={4} style={width > height && styles.abreast}>
      <Column grow>
        {pages.length > 0 ? (
          <PrescriptionViewer prescriptions={pages} />
        ) : (
          <EmptyState {...whyNone} />
        )}
      </Column>
      <Column grow>{children}</Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row' },
});

export default BesidePaper;
