import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Column, Row, Stepper, Text } from '../../../../components';

/** Whole packs and loose units of a product that is sold loose. */
const QuantitySteppers = ({ product, value, onChange }) => {
  const { t } = useTranslation();
  const name = productLabel(product);
  const parts = [
    { part: 'qty', name, label: t('shop.loose.packs', product) },
    { part: 'looseQty', name: t('shop.loose.name', { name }), label: t('shop.loose.units') },
  ];

  return (
    <Column gap={2}>
      {parts.map(({ part, label, ...stepper }) => (
        <Row key={part} wrap justify="space-between">
          <Text>{label}</Text>
          <Stepper
            {...stepper}
            value={value[part]}
            onChange={count => onChange({ ...value, [part]: count })}
          />
        </Row>
      ))}
    </Column>
  );
};

export default QuantitySteppers;
