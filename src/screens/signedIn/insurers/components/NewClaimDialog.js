import { LIMITS } from '@ambervial/domain/limits';
import { claimSchema } from '@ambervial/domain/schemas/insurers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMakeClaimMutation, useUnclaimedQuery } from '../../../../api/insurers';
import { Banner, DateInput, Field, FormDialog, Panes, Row, Stat } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import BranchField from '../../balances/components/BranchField';

const NewClaimDialog = ({ insurer: { id: insurerId, name }, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [make] = useMakeClaimMutation();
  const form = useSchemaForm({
    schema: claimSchema,
    defaultValues: { insurerId, branchId: null, from: null, to: useToday() },
    onSubmit: async values => {
      const { id } = await make(values).unwrap();
      onClose();
      navigation.navigate('Claim', { id, insurerId });
    },
  });
  const [branchId, from, to] = form.watch(['branchId', 'from', 'to']);
  const due = useUnclaimedQuery({ insurerId, branchId, from, to }).currentData;

  return (
    <FormDialog
      form={form}
      title={t('insurers.claim.newFor', { name })}
      submitLabel={t('insurers.claim.make')}
      onClose={onClose}
    >
      <Row wrap>
        <Stat label={t('insurers.claim.sales')} value={due ? format.number(due.saleCount) : '–'} />
        <Stat label={t('insurers.claim.toClaim')} value={due ? format.money(due.total) : '–'} />
      </Row>
      <Panes compact>
        <Field
          clearable
          as={DateInput}
          name="from"
          label={t('insurers.claim.from')}
          placeholder={t('insurers.claim.earliest')}
        />
        <Field as={DateInput} name="to" label={t('insurers.claim.to')} />
      </Panes>
      <BranchField
        clearable
        label={t('insurers.column.branch')}
        placeholder={t('common.allBranches')}
      />
      {due?.hasMore && <Banner message={t('insurers.claim.full', { most: LIMITS.claimSales })} />}
    </FormDialog>
  );
};

export default NewClaimDialog;
