import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useShiftsInfiniteQuery } from '../../../../api/shifts';
import { ChoiceInput, Field } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const NO_SHIFT = '';

/** The payer's own drawer, or else the only one that is open. */
const likeliestOf = (shifts, membership) => {
  const open = shifts.filter(shift => !shift.endedAt);
  return open.length === 1 ? open[0] : open.find(shift => shift.membershipId === membership.id);
};

/** Asks whose drawer the cash went through, as `shiftId`, if there were shifts on the form's `date`. */
const DrawerField = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, membership, tenant } = useWorkspace();
  const { setValue } = useFormContext();
  const [paidOn, chosenId] = useWatch({ name: ['date', 'shiftId'] });
  const { currentData } = useShiftsInfiniteQuery(
    { branchId: branch.id, paidOn },
    { skip: !tenant.shiftsEnabled || !paidOn },
  );
  const shifts = itemsOf(currentData);

  const defaultId =
    shifts.length > 0 ? (likeliestOf(shifts, membership)?.id ?? NO_SHIFT) : undefined;
  const isOffered = chosenId === NO_SHIFT || shifts.some(shift => shift.id === chosenId);
  useEffect(() => {
    if (!isOffered && chosenId !== defaultId) {
      setValue('shiftId', defaultId ?? NO_SHIFT);
    }
  }, [isOffered, chosenId, defaultId, setValue]);

  const options = shifts.map(({ id, staffName, endedAt }) => ({
    value: id,
    label: endedAt
      ? t('shifts.drawer.until', { name: staffName, time: format.time(endedAt) })
      : staffName,
  }));
  return (
    shifts.length > 0 && (
      <Field
        as={ChoiceInput}
        name="shiftId"
        label={t('shifts.drawer.whose')}
        options={[...options, { value: NO_SHIFT, label: t('shifts.drawer.none') }]}
      />
    )
  );
};

export default DrawerField;
