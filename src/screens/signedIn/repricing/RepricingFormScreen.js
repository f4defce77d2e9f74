import { REPRICING_METHODS } from '@ambervial/domain/prices/planRepricing';
import { roundingSteps } from '@ambervial/domain/prices/rounding';
import { repricingSchema } from '@ambervial/domain/schemas/prices';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreviewRepricingMutation } from '../../../api/prices';
import { useProductCategoriesQuery } from '../../../api/products';
import { ChoiceInput, Field, FormScreen, Panes, SelectInput } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useOptions } from '../../../hooks/useOptions';
import { usePriceWording } from '../../../hooks/usePriceWording';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import SupplierInput from '../suppliers/components/SupplierInput';

/** The route's `rule` is that of a preview which is being changed. */
const RepricingFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const wording = usePriceWording();
  const format = useFormat();
  const steps = roundingSteps(useWorkspace().tenant.currency);
  const { data: categories = [] } = useProductCategoriesQuery();
  const methods = useOptions('prices.method', REPRICING_METHODS);
  const [preview] = usePreviewRepricingMutation();
  const form = useSchemaForm({
    schema: repricingSchema,
    defaultValues: route.params?.rule ?? {
      category: null,
      supplierId: null,
      method: 'raise',
      percent: '',
      roundTo: steps[0],
    },
    onSubmit: async values => {
      const { id } = await preview(values).unwrap();
      navigation.replace('Repricing', { id });
    },
  });
  const method = useWatch({ control: form.control, name: 'method' });

  return (
    <FormScreen form={form} title={t('prices.reprice')} submitLabel={t('prices.preview')}>
      <Panes compact>
        <Field
          clearable
          name="category"
          as={SelectInput}
          label={t('products.field.category')}
          placeholder={t('prices.hint.category')}
          options={categories.map(name => ({ value: name, label: name }))}
        />
        <Field
          name="supplierId"
          as={SupplierInput}
          label={t('prices.supplier')}
          placeholder={t('prices.hint.supplier')}
          onClear={() => form.setValue('supplierId', null)}
        />
      </Panes>
      <Field name="method" as={ChoiceInput} label={t('prices.change')} options={methods} />
      <Panes compact>
        <Field
          submits
          name="percent"
          kind="decimal"
          suffix="%"
          label={t('prices.percent')}
          hint={t(`prices.hint.${method}`, wording)}
        />
        <Field
          name="roundTo"
          as={SelectInput}
          label={t('prices.roundTo')}
          options={steps.map(step => ({ value: step, label: format.money(step) }))}
        />
      </Panes>
    </FormScreen>
  );
};

export default RepricingFormScreen;
