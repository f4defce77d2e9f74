import { LANGUAGES } from '@ambervial/domain/languages';
import { readPatientSearch } from '@ambervial/domain/patients/readPatientSearch';
import { SEXES } from '@ambervial/domain/schemas/account';
import { patientDetailsSchema } from '@ambervial/domain/schemas/patients';
import { useTranslation } from 'react-i18next';
import {
  findPatientTwins,
  useAddPatientMutation,
  useChangePatientMutation,
} from '../../../../api/patients';
import { BirthDateInput, Field, FormDialog, Panes, SelectInput } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import TwinDialog from '../../twins/components/TwinDialog';
import { useTwinCheck } from '../../twins/useTwinCheck';
import { usePatientLine } from '../usePatientLine';

const BLANK = { address: '', sex: null, language: null };

const detailsIn = (searched, today) => {
  const { name, dates, phone = '' } = readPatientSearch(searched, today);
  return {
    fullName: name.replace(/(^|[\s'’-])\p{Ll}/gu, start => start.toUpperCase()),
    dob: dates.length === 1 ? dates[0] : '',
    phone: dates.length === 0 ? phone : '',
  };
};

/**
 * Edits a `patient`, or adds one, starting from what was `searched` for or `suggested`.
 * `onChosen` gets the record that was saved, or the twin that was picked in its place.
 */
const PatientDialog = ({ patient, searched = '', suggested, onChosen, onClose }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const today = useToday();
  const lineOf = usePatientLine();
  const sexes = useOptions('account.sexes', SEXES);
  const languages = useOptions('patients.language', LANGUAGES);
  const [add] = useAddPatientMutation();
  const [change] = useChangePatientMutation();
  const { maySave, question } = useTwinCheck(findPatientTwins, ['fullName', 'dob', 'phone']);
  const finish = chosen => {
    onChosen(chosen);
    onClose();
  };
  const form = useSchemaForm({
    schema: patientDetailsSchema,
    defaultValues: patient ?? { ...BLANK, ...detailsIn(searched, today), ...suggested },
    onSubmit: async (values, { id, changes }) => {
      if (await maySave(values, { id, changes: patient ? changes : values })) {
        finish(await (patient ? change({ ...changes, id }) : add({ ...values, id })).unwrap());
      }
    },
  });
  const named = name => ({ name, label: t(`patients.field.${name}`) });

  return (
    <FormDialog form={form} title={t(patient ? 'patients.edit' : 'patients.add')} onClose={onClose}>
      <Field {...named('fullName')} autoCapitalize="words" autoCorrect={false} />
      <Field {...named('phone')} kind="phone" />
      {can('write', 'patients') && (
        <>
          <Field {...named('dob')} as={BirthDateInput} />
          <Field {...named('address')} autoCapitalize="words" />
          <Panes compact>
            <Field {...named('sex')} as={SelectInput} clearable options={sexes} />
            <Field {...named('language')} as={SelectInput} clearable options={languages} />
          </Panes>
        </>
      )}
      {question && (
        <TwinDialog
          {...question}
          form={form}
          title={t('patients.twinTitle')}
          rowOf={twin => ({ title: twin.fullName, subtitle: lineOf(twin) })}
          onOpen={finish}
        />
      )}
    </FormDialog>
  );
};

export default PatientDialog;
