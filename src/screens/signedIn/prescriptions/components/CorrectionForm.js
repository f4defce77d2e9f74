import { usualValidUntil } from '@ambervial/domain/prescriptions/validity';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { correctionFormSchema } from '@ambervial/domain/schemas/prescriptionForms';
import { useNavigation } from '@react-navigation/native';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCorrectPrescriptionMutation } from '../../../../api/prescriptions';
import {
  Banner,
  Button,
  Field,
  FormScreen,
  IconButton,
  Row,
  Section,
} from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { newId } from '../../../../utils/newId';
import { blankItem } from '../formValues';
import AddMedicineButton from './AddMedicineButton';
import ItemFields from './ItemFields';
import PaperFields from './PaperFields';

const productsOf = lines => lines.map(line => line.product);

const valuesOf = ({ prescriber, issuedOn, validUntil, version, items }, tenant) => {
  const lines = items
    .filter(item => !item.cancelled)
    .map(({ product, ...item }) => ({ product, item }));
  // The usual last day follows a corrected date.
  const isUsual = validUntil === usualValidUntil(issuedOn, productsOf(lines), tenant);
  return {
    prescriber,
    issuedOn,
    validUntil: isUsual ? null : validUntil,
    version,
    lines,
    reason: '',
  };
};

const CorrectionForm = ({ prescription, patientName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tenant } = useWorkspace();
  const [correct] = useCorrectPrescriptionMutation();
  const form = useSchemaForm({
    schema: correctionFormSchema,
    defaultValues: valuesOf(prescription, tenant),
    onSubmit: async ({ lines, ...paper }, { id }) => {
      const items = lines.map(line => line.item);
      await correct({ ...paper, items, id, prescriptionId: prescription.id }).unwrap();
      navigation.goBack();
    },
  });
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const isStale = form.watch('version') !== prescription.version && !form.isBusy;

  const notice = isStale && (
    <Banner
      tone="caution"
      message={t('dispensing.correct.changed')}
      action={
        <Button
          kind="secondary"
          label={t('dispensing.correct.startAgain')}
          onPress={() => form.reset({ ...valuesOf(prescription, tenant), id: newId() })}
        />
      }
    />
  );

  return (
    <FormScreen
      form={form}
      title={t('dispensing.correct.title')}
      subtitle={patientName}
      notice={notice}
    >
      {prescription.items.some(item => item.waitingUnits > 0) && (
        <Banner message={t('dispensing.correct.waiting')} />
      )}
      <PaperFields products={productsOf(lines)} />
      {lines.map(({ id, product }, index) => (
        <Section
          key={id}
          gap={4}
          title={productLabel(product)}
          action={
            lines.length > 1 && (
              <IconButton
                icon="close"
                tone="muted"
                label={t('dispensing.remove', { name: productLabel(product) })}
                onPress={() => remove(index)}
              />
            )
          }
        >
          <ItemFields key={index} name={`lines.${index}.item`} product={product} />
        </Section>
      ))}
      <Row>
        <AddMedicineButton
          lines={lines}
          onPick={product => append({ product, item: blankItem(product) }, { shouldFocus: false })}
        />
      </Row>
      <Field submits name="reason" label={t('dispensing.correct.reason')} />
    </FormScreen>
  );
};

export default CorrectionForm;
