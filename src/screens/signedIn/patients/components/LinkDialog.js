import { patientLinkSchema } from '@ambervial/domain/schemas/patientLinks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkPatientMutation } from '../../../../api/patientLinks';
import { Banner, Button, Field, FormDialog, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';

const DOUBTS = ['patients.accountDiffers', 'patients.accountHasRecord'];

/** Takes the code from a patient's app. An account that has another record leads to `onCompare` with that one. */
const LinkDialog = ({ patient: { id, fullName }, onCompare, onClose }) => {
  const { t } = useTranslation();
  const [link] = useLinkPatientMutation();
  const [lastDoubt, setLastDoubt] = useState();
  const doubtAbout = typed => (lastDoubt?.typed === typed ? lastDoubt : undefined);
  const form = useSchemaForm({
    schema: patientLinkSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const typed = form.getValues('code');
      try {
        await link({ id, code, onlyIfAlike: !doubtAbout(typed) }).unwrap();
        toast(t('patients.link.done', { name: fullName }));
        onClose();
      } catch (error) {
        if (!DOUBTS.includes(error.code)) {
          throw error;
        }
        setLastDoubt({ ...error, typed });
      }
    },
  });
  const doubt = doubtAbout(form.watch('code'));
  const compare = () => {
    onClose();
    onCompare({ id: doubt.otherRecordId });
  };

  return (
    <FormDialog
      form={form}
      title={t('patients.link.open')}
      submitLabel={t(
        doubt && !doubt.otherRecordId ? 'patients.link.anyway' : 'patients.link.confirm',
      )}
      onClose={onClose}
    >
      <Text>{t('patients.link.hint', { name: fullName })}</Text>
      <Field
        autoFocus
        submits={!doubt}
        name="code"
        kind="code"
        inputMode="numeric"
        label={t('patients.link.code')}
        hint={t('patients.link.codeHint')}
      />
      {doubt && (
        <Banner
          tone="caution"
          message={doubt.message}
          action={
            doubt.otherRecordId && (
              <Button kind="link" label={t('patients.merge.compare')} onPress={compare} />
            )
          }
        />
      )}
    </FormDialog>
  );
};

export default LinkDialog;
