import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../../../api/me';
import { usePharmacyQuery } from '../../../../api/pharmacies';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PharmacyPicker from '../../shop/components/PharmacyPicker';
import MenuRow from '../../workspaces/components/MenuRow';

const MyPharmacyRow = () => {
  const { t } = useTranslation();
  const { homeBranchId } = useWorkspace().profile;
  const { currentData: pharmacy, error } = usePharmacyQuery(homeBranchId, { skip: !homeBranchId });
  const [update] = useUpdateProfileMutation();
  const [isPicking, setPicking] = useState(false);
  const hasNone = !homeBranchId || error?.status === 404;

  return (
    <>
      <MenuRow
        icon="mortar-pestle-plus"
        title={t('account.myPharmacy')}
        subtitle={
          hasNone
            ? t('account.noPharmacy')
            : pharmacy && t('shop.pharmacy.name', { replace: pharmacy })
        }
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PharmacyPicker
          currentId={homeBranchId}
          onPick={({ id }) => update({ homeBranchId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default MyPharmacyRow;
