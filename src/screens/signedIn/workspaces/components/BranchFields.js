import { useTranslation } from 'react-i18next';
import { Field, Panes } from '../../../../components';
import TimeZoneInput from './TimeZoneInput';

const BranchFields = ({ prefix = '' }) => {
  const { t } = useTranslation();

  return (
    <>
      <Panes compact>
        <Field name={`${prefix}name`} autoCapitalize="words" label={t('admin.branch.name')} />
        <Field name={`${prefix}address`} label={t('admin.branch.address')} />
      </Panes>
      <Panes compact>
        <Field name={`${prefix}phone`} kind="phone" label={t('account.phone')} />
        <Field
          as={TimeZoneInput}
          name={`${prefix}timeZone`}
          hint={t('admin.branch.timeZoneHint')}
        />
      </Panes>
    </>
  );
};

export default BranchFields;
