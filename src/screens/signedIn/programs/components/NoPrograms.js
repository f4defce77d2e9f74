import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../../../api/me';
import { Button, EmptyState } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PharmacyPicker from '../../shop/components/PharmacyPicker';

/** For a person with no pharmacy, or with one that offers no program. */
const NoPrograms = () => {
  const { t } = useTranslation();
  const { homeBranchId } = useWorkspace().profile;
  const reason = homeBranchId ? 'noneOffered' : 'noPharmacy';
  const [updateProfile] = useUpdateProfileMutation();
  const [isPicking, setPicking] = useState(false);

  return (
    <>
      <EmptyState
        icon="mortar-pestle-plus"
        title={t(`programs.${reason}.title`)}
        message={t(`programs.${reason}.message`)}
        action={
          <Button
            kind="secondary"
            label={t(`programs.${reason}.action`)}
            onPress={() => setPicking(true)}
          />
        }
      />
      {isPicking && (
        <PharmacyPicker
          currentId={homeBranchId}
          onPick={pharmacy => updateProfile({ homeBranchId: pharmacy.id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default NoPrograms;
