import { ACR_UNITS, GLUCOSE_UNITS } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field, Text } from '../../../../components';
import ProfileDialog from './ProfileDialog';

const UNITS = { glucoseUnit: GLUCOSE_UNITS, acrUnit: ACR_UNITS };

const UnitsDialog = ({ onClose }) => {
  const { t } = useTranslation();

  return (
    <ProfileDialog title={t('account.units.title')} fields={Object.keys(UNITS)} onClose={onClose}>
      <Text>{t('account.units.message')}</Text>
      {Object.entries(UNITS).map(([name, units]) => (
        <Field
          key={name}
          as={ChoiceInput}
          name={name}
          label={t(`account.units.${name}`)}
          options={units.map(value => ({ value, label: value }))}
        />
      ))}
    </ProfileDialog>
  );
};

export default UnitsDialog;
