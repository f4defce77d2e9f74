import { BRANCH_DEFAULTS } from '@ambervial/domain/admin/rules';
import { RECEIPT_DETAILS } from '@ambervial/domain/printing/receiptDetails';
import { branchEditSchema, branchSchema } from '@ambervial/domain/schemas/admin';
import { useTranslation } from 'react-i18next';
import { useAddBranchMutation, useChangeBranchMutation } from '../../../api/tenant';
import { Field, FormScreen, Toggle } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import BranchFields from '../workspaces/components/BranchFields';
import GeofenceFields from './components/GeofenceFields';
import PastReceiptsField from './components/PastReceiptsField';
import { withPastReceipts } from './pastReceipts';

const BLANK = { name: '', address: '', phone: '', hours: '', lat: '', lng: '', ...BRANCH_DEFAULTS };

const BranchFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { branch, branches } = useWorkspace();
  const edited = branches.find(({ id }) => id === route.params?.id);
  const [add] = useAddBranchMutation();
  const [change] = useChangeBranchMutation();
  const form = useSchemaForm({
    schema: edited ? branchEditSchema : branchSchema,
    defaultValues: edited
      ? { ...edited, onReceiptsSince: null }
      : { ...BLANK, timeZone: branch.timeZone },
    onSubmit: async (values, { id, changes }) => {
      const edits = withPastReceipts(changes, values, RECEIPT_DETAILS.branch);
      await (edited ? change({ ...edits, id }) : add({ ...values, id })).unwrap();
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(edited ? 'admin.branch.edit' : 'admin.branch.add')}>
      <BranchFields />
      {edited && <PastReceiptsField owner="branch" />}
      <Field
        name="hours"
        label={t('admin.branch.hours')}
        placeholder={t('admin.branch.hoursExample')}
      />
      <Field
        as={Toggle}
        name="participating"
        label={t('admin.branch.participating')}
        hint={t('admin.branch.participatingHint')}
      />
      <GeofenceFields />
    </FormScreen>
  );
};

export default BranchFormScreen;
