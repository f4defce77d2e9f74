import { describeContents } from '@ambervial/domain/labels/describeLabels';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, FigureRow, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePrintOwingSlips } from '../labels/usePrintLabels';
import OwingBadge from './OwingBadge';

const nextStepOf = ({ awaitsStock, unitsInStock, owedUnits, told, phone }) => {
  if (awaitsStock) {
    return unitsInStock >= owedUnits ? 'othersFirst' : 'suggested';
  }
  if (told) {
    return 'told';
  }
  return phone ? 'call' : 'noPhone';
};

const OwingDetail = ({ owing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const printSlips = usePrintOwingSlips();

  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="heading">{describeContents(owing.owedUnits, owing.product, format)}</Text>
        <OwingBadge owing={owing} />
      </Row>
      <Banner message={t(`owings.next.${nextStepOf(owing)}`, { phone: owing.phone })} />
      <Column gap={0}>
        <FigureRow title={t('owings.since')} figure={format.date(owing.since)} />
        <FigureRow title={t('owings.validUntil')} figure={format.date(owing.validUntil)} />
        <FigureRow title={t('owings.unitsInStock')} figure={format.number(owing.unitsInStock)} />
      </Column>
      <Button
        kind="secondary"
        icon="printer"
        label={t('owings.printSlip')}
        onPress={() => printSlips(owing)}
      />
    </>
  );
};

export default OwingDetail;
