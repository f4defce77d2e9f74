import { productLabel } from '@ambervial/domain/products/productLabel';
import { productSubstancesSchema } from '@ambervial/domain/schemas/safety';
import { useTranslation } from 'react-i18next';
import { useCorrectSubstancesMutation, useForgetCorrectionMutation } from '../../../../api/safety';
import { Button, Field, FormDialog, Row, Text, Toggle } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import SubstancesInput from './SubstancesInput';

const SubstancesDialog = ({ product, found: { substances, isPartial, isCorrected }, onClose }) => {
  const { t } = useTranslation();
  const [correct] = useCorrectSubstancesMutation();
  const [forget] = useForgetCorrectionMutation();
  const form = useSchemaForm({
    schema: productSubstancesSchema,
    defaultValues: {
      substances,
      seenSubstances: substances,
      isPartial: isPartial && substances.length > 0,
    },
    onSubmit: async values => {
      await correct({ ...values, id: product.id }).unwrap();
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('checks.substances.title')} onClose={onClose}>
      <Text>{t('checks.substances.hint', { name: productLabel(product) })}</Text>
      <Field as={SubstancesInput} name="substances" />
      <Field as={Toggle} name="isPartial" label={t('checks.substances.isPartial')} />
      {isCorrected && (
        <Row>
          <Button
            kind="link"
            label={t('checks.substances.forget')}
            onPress={() => forget(product.id).unwrap().then(onClose)}
          />
        </Row>
      )}
    </FormDialog>
  );
};

export default SubstancesDialog;
