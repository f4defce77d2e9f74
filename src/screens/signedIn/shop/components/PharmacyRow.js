import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';

/** A pharmacy's name, address, hours and phone. */
const PharmacyRow = ({ pharmacy, ...row }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const unbrokenPhone = pharmacy.phone?.replaceAll(' ', '\u00a0');

  return (
    <ListRow
      leading={!isPhone && <IconTile icon="mortar-pestle-plus" size={44} />}
      title={t('shop.pharmacy.name', { replace: pharmacy })}
      subtitle={[pharmacy.address, pharmacy.hours, unbrokenPhone].filter(Boolean).join(' · ')}
      {...row}
    />
  );
};

export default PharmacyRow;
