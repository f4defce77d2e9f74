import { useTranslation } from 'react-i18next';
import { DateInput, Field } from '../../../../components';

const PastReceiptsField = ({ owner }) => {
  const { t } = useTranslation();

  return (
    <Field
      clearable
      as={DateInput}
      name="onReceiptsSince"
      label={t('printing.settings.since')}
      placeholder={t('printing.settings.newOnly')}
      hint={t('printing.settings.sinceHint', { context: owner })}
    />
  );
};

export default PastReceiptsField;
