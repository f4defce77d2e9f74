import { FLOAT_SOURCES } from '@ambervial/domain/finance/shifts';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';

const FloatSourceField = () => {
  const { t } = useTranslation();
  const sources = useOptions('shifts.source', FLOAT_SOURCES);

  return (
    <Field as={ChoiceInput} name="floatSource" label={t('shifts.source.label')} options={sources} />
  );
};

export default FloatSourceField;
