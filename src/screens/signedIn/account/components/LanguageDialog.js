import { LANGUAGES } from '@ambervial/domain/languages';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Field } from '../../../../components';
import ProfileDialog from './ProfileDialog';

const LanguageDialog = ({ onClose }) => {
  const { t } = useTranslation();

  return (
    <ProfileDialog title={t('account.language')} fields={['language']} onClose={onClose}>
      <Field
        fill
        as={ChoiceInput}
        name="language"
        label={t('account.languageHint')}
        options={LANGUAGES.map(lng => ({ value: lng, label: t('account.languageName', { lng }) }))}
      />
    </ProfileDialog>
  );
};

export default LanguageDialog;
