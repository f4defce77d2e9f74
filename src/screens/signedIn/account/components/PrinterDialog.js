import { LABEL_PRINTERS, RECEIPT_PRINTERS } from '@ambervial/domain/printing/printers';
import { printerSchema } from '@ambervial/domain/schemas/printing';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field, FormDialog } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';

const USUAL_PORT = 9100;
const MODELS = { receipt: Object.keys(RECEIPT_PRINTERS), label: Object.keys(LABEL_PRINTERS) };

const PrinterDialog = ({ kind, printer, onSave, onClose }) => {
  const { t } = useTranslation();
  const models = useOptions('printing.model', MODELS[kind]);
  const form = useSchemaForm({
    schema: printerSchema,
    defaultValues: {
      host: '',
      model: MODELS[kind][0],
      opensDrawer: kind === 'receipt',
      ...printer,
      port: String(printer?.port ?? USUAL_PORT),
    },
    onSubmit: values => {
      onSave(values);
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t(`printing.kind.${kind}.title`)} onClose={onClose}>
      <Field
        autoFocus={!printer}
        submits
        name="host"
        kind="code"
        label={t('printing.host')}
        hint={t('printing.hostHint')}
      />
      <Field submits name="port" inputMode="numeric" label={t('printing.port')} />
      <Field
        as={ChoiceInput}
        name="model"
        label={t(`printing.kind.${kind}.model`)}
        hint={t(`printing.kind.${kind}.modelHint`)}
        options={models}
      />
    </FormDialog>
  );
};

export default PrinterDialog;
