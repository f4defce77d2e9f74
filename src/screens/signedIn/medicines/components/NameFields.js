import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { unitOfForm } from '@ambervial/domain/regimens/forms';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Field, ListRow, Panes, Row, ScanButton } from '../../../../components';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import { colors } from '../../../../styles/theme';
import { useSuggestions } from '../useSuggestions';

/** What a medicine is called. A blank form `suggests` the products of the person's pharmacy. */
const NameFields = ({ suggests }) => {
  const { t } = useTranslation();
  const { isOffered, products, pick, scan } = useSuggestions(suggests);

  return (
    <>
      <Panes compact>
        <Row gap={1} align="flex-start">
          <Column grow>
            <Field
              name="name"
              autoFocus={suggests}
              autoCorrect={false}
              label={t('medicines.form.name')}
              hint={isOffered ? t('medicines.form.nameHint') : undefined}
            />
          </Column>
          {isOffered && <ScanButton besideField onScan={scan} />}
        </Row>
        <Field
          name="strength"
          kind="code"
          label={t('medicines.form.strength')}
          hint={t('medicines.form.strengthHint')}
        />
      </Panes>
      {products.length > 0 && (
        <Card
          divided
          role="group"
          aria-label={t('medicines.form.suggestions')}
          style={styles.suggestions}
        >
          {products.map(product => (
            <ListRow
              key={product.id}
              leading={<MedicineTile unit={unitOfForm(product.form)} size={40} />}
              title={productLabel(product)}
              subtitle={packLabel(product)}
              onPress={() => pick(product)}
            />
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  suggestions: { borderWidth: 1, borderColor: colors.outline },
});

export default NameFields;
