import { unitsByProduct } from '@ambervial/domain/stock/allocate';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Row, Section, Stepper, Text } from '../../../../components';

/** A form input whose value is the `{productId, qty}` lines that come back. */
const ReturnedUnits = ({ returnable, value, onChange, error }) => {
  const { t } = useTranslation();
  const units = unitsByProduct(value);
  const qtyOf = product => units.get(product.productId) ?? 0;
  const setEach = qtyFor =>
    onChange(
      returnable
        .map(product => ({ productId: product.productId, qty: qtyFor(product) }))
        .filter(line => line.qty > 0),
    );

  return (
    <Section
      gap={2}
      title={t('refunds.what')}
      action={
        <Button
          kind="link"
          label={t('refunds.everything')}
          onPress={() => setEach(product => product.left)}
        />
      }
    >
      {returnable.map(product => (
        <Row key={product.productId}>
          <Column grow gap={0}>
            <Text bold>{product.name}</Text>
            <Text variant="secondary">{t('refunds.upTo', { units: product.left })}</Text>
          </Column>
          <Stepper
            name={product.name}
            value={qtyOf(product)}
            max={product.left}
            onChange={qty => setEach(other => (other === product ? qty : qtyOf(other)))}
          />
        </Row>
      ))}
      {error && <Banner tone="danger" message={t('refunds.nothingChosen')} />}
    </Section>
  );
};

export default ReturnedUnits;
