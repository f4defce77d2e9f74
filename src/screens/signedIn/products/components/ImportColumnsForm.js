import { fieldsToAskFor, refuseMissingChoices } from '@ambervial/domain/imports/missingChoices';
import { IMPORT_FIELDS, importChoicesSchema } from '@ambervial/domain/schemas/imports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReviewImportMutation } from '../../../../api/imports';
import { BranchPicker, Field, FormScreen, HeaderToggle } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ColumnChoices from './ColumnChoices';
import ImportDefaults from './ImportDefaults';

// The server guesses any field that is left out, so those without a column are sent as null.
const NO_COLUMNS = Object.fromEntries(Object.keys(IMPORT_FIELDS).map(field => [field, null]));

const firstAnswers = ({ columns, priceColumns }) => ({
  columns: { ...NO_COLUMNS, ...(priceColumns.length > 1 && { price: undefined }), ...columns },
  defaults: {
    rxRequired: null,
    taxRate: '0',
    tracking: 'lot',
    batchNo: '',
    expiry: '',
    costPrice: '',
  },
});

const ImportColumnsForm = ({ file, preview, answers, onHasHeader }) => {
  const { hasHeader, priceColumns, withGaps } = preview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch } = useWorkspace();
  const [review] = useReviewImportMutation();
  const form = useSchemaForm({
    schema: importChoicesSchema,
    defaultValues: answers ?? firstAnswers(preview),
    onSubmit: async ({ columns, defaults: typed }, { id }) => {
      const defaults = Object.fromEntries(
        fieldsToAskFor(columns, typed, withGaps).map(field => [field, typed[field]]),
      );
      refuseMissingChoices({ columns, priceColumns, defaults });
      await review({ id, branchId: branch.id, file, hasHeader, columns, defaults }).unwrap();
      navigation.replace('ImportResult', {
        id,
        draft: { file, preview, answers: { columns, defaults: form.getValues('defaults') } },
      });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('imports.columnsTitle')}
      subtitle={file.name}
      badge={<BranchPicker />}
      submitLabel={t('imports.review', { count: preview.rowCount })}
    >
      <HeaderToggle preview={preview} onChange={onHasHeader} />
      <Field name="columns" as={ColumnChoices} preview={preview} />
      <ImportDefaults withGaps={withGaps} columns={form.watch('columns')} />
    </FormScreen>
  );
};

export default ImportColumnsForm;
