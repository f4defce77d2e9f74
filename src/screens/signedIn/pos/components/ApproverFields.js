import { mayApprove } from '@ambervial/domain/sales/approvals';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApproversQuery } from '../../../../api/sales';
import { Banner, ChoiceInput, Field, QueryView } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

export const NO_APPROVAL = { membershipId: '', pin: '' };

/** Fills a form's `approval` with a colleague who may approve all the `matters`, and their PIN. */
const ApproverFields = ({ matters, autoFocus }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const approvers = useApproversQuery(useWorkspace().branch.id);
  const options = (approvers.currentData ?? [])
    .filter(({ role, hasPin }) => hasPin && matters.every(matter => mayApprove(role, matter)))
    .map(({ id, name, role }) => ({ value: id, label: `${name} · ${t(`terms.role.${role}`)}` }));

  const firstId = options[0]?.value ?? '';
  useEffect(() => setValue('approval.membershipId', firstId), [firstId, setValue]);

  return (
    <QueryView quiet query={approvers}>
      {() =>
        options.length > 0 ? (
          <>
            <Field
              as={ChoiceInput}
              name="approval.membershipId"
              label={t('pos.approval.approver')}
              options={options}
            />
            <Field
              submits
              selectTextOnFocus
              autoFocus={autoFocus}
              name="approval.pin"
              kind="pin"
              label={t('pos.approval.pin')}
              hint={t('pos.approval.pinHint')}
            />
          </>
        ) : (
          <Banner
            tone="danger"
            title={t('pos.approval.nobody')}
            message={t('pos.approval.nobodyHint')}
          />
        )
      }
    </QueryView>
  );
};

export default ApproverFields;
