import { useTranslation } from 'react-i18next';
import { Banner, DetailRow, PlaceMap } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { zoneName } from '../../workspaces/places';

const BranchDetail = ({ branch }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();

  return (
    <>
      {branch.lat === null ? (
        <Banner icon="map-marker" message={t('admin.positionNeeded')} />
      ) : (
        <PlaceMap point={branch} area={branch} />
      )}
      <DetailRow label={t('admin.branch.address')} value={branch.address} />
      <DetailRow label={t('account.phone')} value={branch.phone} />
      <DetailRow label={t('admin.branch.hours')} value={branch.hours} />
      <DetailRow
        label={t('account.timeZone')}
        value={zoneName(branch.timeZone, i18n.resolvedLanguage)}
      />
      <DetailRow
        label={t('admin.branch.deliveryRadius')}
        value={`${format.number(branch.deliveryRadiusM)} m`}
      />
    </>
  );
};

export default BranchDetail;
