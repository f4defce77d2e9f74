import { isActive } from '@ambervial/domain/prescriptions/draws';
import { itemsOnFile } from '@ambervial/domain/prescriptions/itemsToRepeat';
import { dispensingFormSchema } from '@ambervial/domain/schemas/prescriptionForms';
import { Keyboard } from 'react-native';
import { useNewId } from '../../../hooks/useNewId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { blankPaper } from '../prescriptions/formValues';
import { useSafetyChecks } from '../safety/useSafetyChecks';
import { useFinish } from './useFinish';
import { repeatLineOf, useLines } from './useLines';
import { usePackScans } from './usePackScans';
import { useSupplyPlans } from './useSupplyPlans';

const checkedLineOf = ({ line, product, units }) => ({
  productId: product.id,
  ...(!line.item && { prescriptionItemId: line.itemId, units: units || undefined }),
});

/** All that the Dispense screen shows and does. */
export const useDispensing = ({ patientId, itemIds, prescriptions }) => {
  const finish = useFinish(patientId);
  const onFile = itemsOnFile(prescriptions);
  const form = useSchemaForm({
    schema: dispensingFormSchema,
    defaultValues: {
      ending: null,
      paper: { id: useNewId(), ...blankPaper(useToday()) },
      photos: [],
      lines: onFile.filter(item => itemIds.includes(item.id)).map(repeatLineOf),
    },
    onSubmit: (values, { id }) =>
      finish(values, { id, plans, overrides: checks.overrides }).catch(error => {
        checks.refetch();
        const issuedOn = error.fields?.issuedOn;
        throw issuedOn ? { ...error, fields: { 'paper.issuedOn': issuedOn } } : error;
      }),
  });
  const lines = useLines(form);
  const { plans, shelves } = useSupplyPlans(lines.all, onFile);
  const checks = useSafetyChecks({ patientId, lines: plans.map(checkedLineOf) });

  const isNewPaper = lines.all.length === 0 || lines.all.some(line => line.item);
  const otherItems = onFile.filter(
    item => isActive(item) && !lines.all.some(line => line.product.id === item.productId),
  );
  // What may have been saved cannot be edited, or the labels would differ from the screen.
  const isUnconfirmed = form.writes.news?.outcome === 'pending';
  const isFrozen = isUnconfirmed || form.isBusy;
  const scans = usePackScans({ lines, otherItems, isNewPaper, isFrozen });

  const wouldDropPaper = () => {
    const { paper, photos } = form.getValues();
    return !isNewPaper && (paper.prescriber.trim() !== '' || photos.length > 0);
  };

  const end = ending => {
    if (!isUnconfirmed && !form.isSending()) {
      form.setValue('ending', ending);
    }
    Keyboard.dismiss();
    return form.submit();
  };

  return {
    form,
    lines,
    plans,
    shelves,
    checks,
    scans,
    otherItems,
    isNewPaper,
    isFrozen,
    wouldDropPaper,
    end,
  };
};
