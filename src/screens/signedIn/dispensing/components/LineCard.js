import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Card, Field } from '../../../../components';
import ItemFields from '../../prescriptions/components/ItemFields';
import AlertList from '../../safety/components/AlertList';
import LineHeading from './LineHeading';
import LineNotice from './LineNotice';
import OwedBanner from './OwedBanner';
import RepeatSummary from './RepeatSummary';

const LineCard = ({
  dispensing: { lines, checks, scans, isFrozen },
  plan,
  index,
  namesPaper,
  onTouch,
}) => {
  const { t } = useTranslation();
  const { line, product } = plan;

  return (
    <Card
      role="group"
      aria-label={productLabel(line.product)}
      onStartShouldSetResponderCapture={onTouch}
    >
      <LineHeading {...{ plan, lines }} />
      {line.item ? (
        <ItemFields
          key={index}
          name={`lines.${index}.item`}
          product={line.product}
          onScan={scans.scan}
        />
      ) : (
        <RepeatSummary {...{ plan, namesPaper }} />
      )}
      {line.askedUnits !== null && (
        <Field
          selectTextOnFocus
          name={`lines.${index}.askedUnits`}
          kind="whole"
          label={t('dispensing.line.supplyNow')}
          onScan={scans.scan}
        />
      )}
      {!isFrozen && <LineNotice {...{ plan, lines }} />}
      <AlertList checks={checks} productId={product.id} />
      {plan.owed > 0 && <OwedBanner plan={plan} />}
    </Card>
  );
};

export default LineCard;
