import { tenantSchema } from '@ambervial/domain/schemas/admin';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateTenantMutation } from '../../../api/tenant';
import {
  Banner,
  Field,
  FormScreen,
  Panes,
  Section,
  SelectInput,
  Toggle,
} from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import BranchFields from './components/BranchFields';
import { countryOfZone, countryOptions, currencyOf, currencyOptions } from './places';
import { useOpenNewWorkspace } from './useOpenNewWorkspace';

const CreatePharmacyScreen = () => {
  const { t, i18n } = useTranslation();
  const { timeZone } = useWorkspace().profile;
  const [create] = useCreateTenantMutation();
  const open = useOpenNewWorkspace();
  const form = useSchemaForm({
    schema: tenantSchema,
    defaultValues: {
      name: '',
      country: countryOfZone(timeZone) ?? '',
      currency: '',
      branch: { name: '', address: '', phone: '', timeZone },
      isPharmacist: false,
    },
    onSubmit: async (values, { id }) =>
      open((await create({ ...values, id }).unwrap()).membershipId),
  });

  const { resetField, watch } = form;
  const country = watch('country');
  useEffect(
    () => resetField('currency', { defaultValue: currencyOf(country) ?? '' }),
    [country, resetField],
  );

  return (
    <FormScreen
      form={form}
      title={t('workspaces.create.title')}
      submitLabel={t('workspaces.create.submit')}
    >
      <Field name="name" autoCapitalize="words" label={t('admin.pharmacyName')} />
      <Panes compact>
        <Field
          as={SelectInput}
          name="country"
          label={t('workspaces.create.country')}
          options={countryOptions(i18n.resolvedLanguage)}
        />
        <Field
          as={SelectInput}
          name="currency"
          label={t('workspaces.create.currency')}
          hint={t('workspaces.create.currencyHint')}
          options={currencyOptions(i18n.resolvedLanguage)}
        />
      </Panes>
      <Section gap={5} title={t('workspaces.create.firstBranch')}>
        <BranchFields prefix="branch." />
      </Section>
      <Field
        as={Toggle}
        name="isPharmacist"
        label={t('workspaces.create.isPharmacist')}
        hint={t('workspaces.create.isPharmacistHint')}
      />
      <Banner message={t('workspaces.create.note')} />
    </FormScreen>
  );
};

export default CreatePharmacyScreen;
