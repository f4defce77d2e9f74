import { partsOfLine } from '@ambervial/domain/sales/lineParts';
import { isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Row, Section, Stepper, Text } from '../../../../components';

/** A form input whose value is the `{productId, qty, looseQty}` lines that come back, out of the `returnable` ones. */
const ReturnedUnits = ({ returnable, value, onChange, error }) => {
  const { t } = useTranslation();
  const chosenOf = productId => value.find(line => line.productId === productId);
  const choose = ({ productId, field }, count) =>
    onChange(
      [
        ...value.filter(line => line.productId !== productId),
        { ...chosenOf(productId), productId, [field]: count },
      ].filter(line => !isNothing(line)),
    );
  const nameOf = ({ name, isLoose }) => (isLoose ? t('pos.loose.of', { name }) : name);

  return (
    <Section
      gap={2}
      title={t('refunds.what')}
      action={
        <Button kind="link" label={t('refunds.everything')} onPress={() => onChange(returnable)} />
      }
    >
      {returnable.flatMap(partsOfLine).map(part => (
        <Row key={part.productId + part.field}>
          <Column grow gap={0}>
            <Text bold>{nameOf(part)}</Text>
            <Text variant="secondary">{t('refunds.upTo', { units: part.count })}</Text>
          </Column>
          <Stepper
            name={nameOf(part)}
            value={chosenOf(part.productId)?.[part.field] ?? 0}
            max={part.count}
            onChange={count => choose(part, count)}
          />
        </Row>
      ))}
      {error && <Banner tone="danger" message={t('refunds.nothingChosen')} />}
    </Section>
  );
};

export default ReturnedUnits;
