import { productLabel } from '@ambervial/domain/products/productLabel';
import { medicineFrom } from '@ambervial/domain/refills/medicineFrom';
import { medicinesFor, supplyState } from '@ambervial/domain/refills/supplies';
import { text } from '@ambervial/domain/schemas/fields';
import { addSupplySchema } from '@ambervial/domain/schemas/refills';
import { useTranslation } from 'react-i18next';
import { useAddSupplyMutation } from '../../../api/refills';
import { Banner, ChoiceInput, Field, FormScreen, Text } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useMedicines } from '../medicines/useMedicines';

const NEW = 'new';
const schema = addSupplySchema.extend({ medicineId: text() });

/** Asks which medicine something that was supplied belongs to, and how much of it there is. */
const SupplyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { supply } = route.params;
  const state = supplyState(supply);
  const [addSupply] = useAddSupplyMutation();
  const candidates = medicinesFor(supply, useMedicines().medicines);

  const form = useSchemaForm({
    schema,
    defaultValues: {
      medicineId: { new: NEW, known: supply.medicineId }[state] ?? '',
      units: supply.hasPackSize ? supply.units : '',
    },
    onSubmit: async ({ medicineId, units }) => {
      if (medicineId === NEW) {
        navigation.replace('MedicineForm', { prefill: medicineFrom({ ...supply, units }) });
      } else {
        await addSupply({ id: supply.id, medicineId, units }).unwrap();
        navigation.goBack();
      }
    },
  });
  const chosen = candidates.find(({ id }) => id === form.watch('medicineId'));

  return (
    <FormScreen
      form={form}
      title={t('orders.supply.title')}
      submitLabel={t(chosen ? 'orders.supply.add' : 'common.continue')}
    >
      <Text variant="heading">
        {t('orders.supply.received', { product: productLabel(supply) })}
      </Text>
      {state === 'substitute' && (
        <Banner
          tone="caution"
          message={t('orders.supply.substituteWarning', {
            medicine: productLabel(supply.medicine),
          })}
        />
      )}
      {(state !== 'new' || candidates.length > 0) && (
        <Field
          as={ChoiceInput}
          name="medicineId"
          label={t('orders.supply.addTo')}
          options={[
            ...candidates.map(medicine => ({ value: medicine.id, label: productLabel(medicine) })),
            { value: NEW, icon: 'plus', label: t('orders.supply.asNew') },
          ]}
        />
      )}
      <Field
        submits
        name="units"
        kind="decimal"
        label={t('orders.supply.units')}
        hint={t(supply.hasPackSize ? 'orders.supply.unitsHint' : 'orders.supply.noPackSize')}
        suffix={chosen && t(`medicines.unit.${chosen.unit}`)}
      />
    </FormScreen>
  );
};

export default SupplyScreen;
