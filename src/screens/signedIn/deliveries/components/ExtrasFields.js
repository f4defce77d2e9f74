import { useTranslation } from 'react-i18next';
import { BesideField, Button, Field, MoneyInput, Panes, Row } from '../../../../components';

const ExtrasFields = ({ extras }) => {
  const { t } = useTranslation();

  return extras.areShown ? (
    <Panes compact weights={[1, 2]}>
      <Field as={MoneyInput} name="discount" label={t('deliveries.field.discount')} />
      <BesideField>
        <Button
          kind="link"
          icon="percent"
          label={t('deliveries.fillTax')}
          onPress={extras.fillTaxRates}
        />
      </BesideField>
    </Panes>
  ) : (
    <Row>
      <Button
        kind="link"
        icon="chevron-down"
        label={t('deliveries.showExtras')}
        aria-expanded={false}
        onPress={extras.show}
      />
    </Row>
  );
};

export default ExtrasFields;
