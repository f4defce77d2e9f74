import { SEVERITIES } from '@ambervial/domain/safety/reference';
import { ownPairSchema } from '@ambervial/domain/schemas/safety';
import { useTranslation } from 'react-i18next';
import { useAddOwnPairMutation } from '../../../../api/safety';
import { ChoiceInput, Field, FormDialog, QueryView, SelectInput } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useSubstanceOptions } from '../useSubstanceOptions';

const OwnPairDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const [substances, options] = useSubstanceOptions();
  const grades = useOptions('checks.pairs.severity', SEVERITIES);
  const [add] = useAddOwnPairMutation();
  const form = useSchemaForm({
    schema: ownPairSchema,
    defaultValues: { a: '', b: '', severity: 'avoid', note: '' },
    onSubmit: async pair => {
      await add(pair).unwrap();
      onClose();
    },
  });
  const renderSide = name => (
    <Field
      key={name}
      as={SelectInput}
      name={name}
      label={t(`checks.pairs.${name}`)}
      options={options}
    />
  );

  return (
    <FormDialog form={form} title={t('checks.pairs.add')} onClose={onClose}>
      <QueryView query={substances}>{() => ['a', 'b'].map(renderSide)}</QueryView>
      <Field as={ChoiceInput} name="severity" label={t('checks.pairs.grade')} options={grades} />
      <Field name="note" label={t('checks.pairs.note')} />
    </FormDialog>
  );
};

export default OwnPairDialog;
