import { useTranslation } from 'react-i18next';
import { SelectInput } from '../../../../components';
import { zoneOptions } from '../places';

const TimeZoneInput = props => {
  const { t, i18n } = useTranslation();

  return (
    <SelectInput
      label={t('account.timeZone')}
      options={zoneOptions(i18n.resolvedLanguage, props.value)}
      {...props}
    />
  );
};

export default TimeZoneInput;
