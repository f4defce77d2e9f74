import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProductQuery } from '../../../../api/products';
import { Button, Chips, DateInput, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { space } from '../../../../styles/theme';
import { useMethodOptions } from '../useMethodOptions';

const SalesFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const methods = useMethodOptions().map(({ value, label }) => ({ value, label }));
  const { productId } = filters;
  const { currentData: product } = useProductQuery(
    { id: productId },
    { skip: !productId || !can('read', 'pos') },
  );
  const productName = product ? productLabel(product) : t('pos.history.oneProduct');
  const control = name => ({
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });

  return (
    <>
      <Row wrap style={styles.dates}>
        {['from', 'to'].map(name => (
          <View key={name} style={styles.date}>
            <DateInput clearable label={t(`pos.history.${name}`)} {...control(name)} />
          </View>
        ))}
      </Row>
      <Chips
        scroll
        label={t('pos.payment.method')}
        options={[{ label: t('pos.history.anyMethod') }, ...methods]}
        {...control('method')}
      />
      {productId && (
        <Row>
          <Button
            kind="secondary"
            icon="close"
            label={productName}
            accessibleName={t('common.clear', { label: productName })}
            onPress={control('productId').onChange}
          />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dates: { paddingTop: space(1) },
  date: { flexGrow: 1, flexBasis: 200 },
});

export default SalesFilters;
