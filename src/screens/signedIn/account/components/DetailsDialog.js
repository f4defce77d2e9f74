import { SEXES } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, DateInput, Field } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ProfileDialog from './ProfileDialog';

const DetailsDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const isPersonal = !useWorkspace().membership;
  const sexes = [...SEXES, ''].map(value => ({
    value,
    label: t(`account.sexes.${value || 'unsaid'}`),
  }));

  return (
    <ProfileDialog
      title={t('account.details')}
      fields={['fullName', 'phone', ...(isPersonal ? ['dob', 'sex', 'allergies'] : [])]}
      onClose={onClose}
    >
      <Field
        name="fullName"
        autoComplete="name"
        autoCapitalize="words"
        label={t('auth.fullName')}
      />
      <Field name="phone" kind="phone" autoComplete="tel" label={t('account.phone')} />
      {isPersonal && (
        <>
          <Field as={DateInput} clearable name="dob" label={t('account.dob')} />
          <Field as={ChoiceInput} name="sex" label={t('account.sex')} options={sexes} />
          <Field
            name="allergies"
            kind="long"
            label={t('account.allergies')}
            hint={t('account.allergiesHint')}
          />
        </>
      )}
    </ProfileDialog>
  );
};

export default DetailsDialog;
