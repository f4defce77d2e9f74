import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import NumberInput from '../form/NumberInput';

/** A number of the form's `unit`. Typing replaces it, so that 2 typed over 1 is never 12. */
const AmountInput = props => {
  const { t } = useTranslation();
  const unit = useWatch({ name: 'unit' });
  const count = Number(props.value);
  const suffix = count
    ? t(`medicines.amount.${unit}`, { count: Math.max(count, 1), amount: '' }).trim()
    : t(`medicines.unit.${unit}`);

  return <NumberInput selectTextOnFocus suffix={suffix} {...props} />;
};

export default AmountInput;
