import { useTranslation } from 'react-i18next';
import Toggle from '../form/Toggle';

const HeaderToggle = ({ preview: { hasHeader, headerLine }, onChange }) => {
  const { t } = useTranslation();

  return (
    <Toggle
      label={t('imports.hasHeader')}
      hint={t(hasHeader ? 'imports.headerAt' : 'imports.everyLine', { line: headerLine })}
      value={hasHeader}
      onChange={onChange}
    />
  );
};

export default HeaderToggle;
