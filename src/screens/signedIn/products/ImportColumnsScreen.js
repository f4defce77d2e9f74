import { fieldsToAskFor, refuseMissingChoices } from '@ambervial/domain/imports/missingChoices';
import { IMPORT_FIELDS, importChoicesSchema } from '@ambervial/domain/schemas/imports';
import { useTranslation } from 'react-i18next';
import { useStartImportMutation } from '../../../api/imports';
import { BranchPicker, Field, FormScreen } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ColumnChoices from './components/ColumnChoices';
import ImportDefaults from './components/ImportDefaults';

// The server guesses any field that is left out, so those without a column are sent as null.
const NO_COLUMNS = Object.fromEntries(Object.keys(IMPORT_FIELDS).map(field => [field, null]));

const ImportColumnsScreen = ({ navigation, route }) => {
  const { file, preview } = route.params;
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [start] = useStartImportMutation();
  const form = useSchemaForm({
    schema: importChoicesSchema,
    defaultValues: {
      columns: { ...NO_COLUMNS, ...preview.columns },
      defaults: { rxRequired: null, taxRate: '0', batchNo: '', expiry: '', costPrice: '' },
    },
    onSubmit: async ({ columns, defaults: typed }, { id }) => {
      const defaults = Object.fromEntries(
        fieldsToAskFor(columns, preview.withGaps).map(field => [field, typed[field]]),
      );
      refuseMissingChoices({ columns, defaults });
      await start({ id, branchId: branch.id, file, columns, defaults }).unwrap();
      navigation.replace('ImportResult', { id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('imports.columnsTitle')}
      subtitle={file.name}
      badge={<BranchPicker />}
      submitLabel={t('imports.start', { count: preview.rowCount })}
    >
      <Field name="columns" as={ColumnChoices} preview={preview} />
      <ImportDefaults withGaps={preview.withGaps} columns={form.watch('columns')} />
    </FormScreen>
  );
};

export default ImportColumnsScreen;
