import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SelectInput } from '../../../../components';
import { useInsurerOptions } from '../../insurers/useInsurerOptions';

/** Who owes an insurance payment that is typed in, where the pharmacy has insurers. */
const InsurerField = () => {
  const { t } = useTranslation();
  const { unregister } = useFormContext();
  const options = useInsurerOptions();
  useEffect(() => () => unregister('insurerId'), [unregister]);

  return (
    options.length > 0 && (
      <Field
        clearable
        as={SelectInput}
        name="insurerId"
        label={t('insurers.insurer')}
        hint={t('insurers.cover.referenceOnly')}
        options={options}
      />
    )
  );
};

export default InsurerField;
