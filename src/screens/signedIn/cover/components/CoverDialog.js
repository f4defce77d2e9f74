import { coverFormSchema } from '@ambervial/domain/schemas/insurers';
import { useTranslation } from 'react-i18next';
import { useRemoveCoverMutation, useSetCoverMutation } from '../../../../api/insurers';
import {
  ChoiceInput,
  ConfirmButton,
  DateInput,
  Field,
  FormDialog,
  MoneyInput,
  Panes,
  SelectInput,
} from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const INPUTS = { percent: { kind: 'decimal', suffix: '%' }, copay: { as: MoneyInput } };

const CoverDialog = ({ patientId: id, cover, insurers, onClose }) => {
  const { t } = useTranslation();
  const [setCover] = useSetCoverMutation();
  const [removeCover] = useRemoveCoverMutation();
  const form = useSchemaForm({
    schema: coverFormSchema,
    defaultValues: {
      insurerId: cover?.insurerId ?? (insurers.length === 1 ? insurers[0].value : null),
      memberNo: cover?.memberNo ?? '',
      endsOn: cover?.endsOn ?? null,
      terms: cover?.copay ? 'copay' : 'percent',
      percent: cover?.percent ?? '',
      copay: cover?.copay ?? '',
    },
    onSubmit: ({ terms, ...values }) =>
      setCover({ ...values, id, version: cover?.version ?? 0 })
        .unwrap()
        .then(onClose),
  });
  const terms = form.watch('terms');

  return (
    <FormDialog
      form={form}
      title={t(cover ? 'insurers.cover.edit' : 'insurers.cover.add')}
      onClose={onClose}
    >
      <Field as={SelectInput} name="insurerId" label={t('insurers.insurer')} options={insurers} />
      <Panes compact>
        <Field name="memberNo" kind="code" label={t('insurers.column.memberNo')} />
        <Field clearable as={DateInput} name="endsOn" label={t('insurers.cover.endsOn')} />
      </Panes>
      <Field
        as={ChoiceInput}
        name="terms"
        label={t('insurers.cover.terms')}
        options={useOptions('insurers.cover.kind', Object.keys(INPUTS))}
      />
      <Field
        key={terms}
        submits
        name={terms}
        label={t(`insurers.cover.${terms}`)}
        {...INPUTS[terms]}
      />
      {cover && (
        <ConfirmButton
          kind="link"
          label={t('insurers.cover.remove')}
          title={t('insurers.cover.remove')}
          message={t('insurers.cover.removeHint')}
          onConfirm={() => removeCover(id).unwrap().then(onClose)}
        />
      )}
    </FormDialog>
  );
};

export default CoverDialog;
