import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransferDestinationsQuery } from '../../../api/transfers';
import { EmptyState, LoadedScreen, Screen } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import TransferForm from './components/TransferForm';

const TransferFormScreen = () => {
  const { t } = useTranslation();
  // The form stays with the branch that it was opened at.
  const [branch] = useState(useWorkspace().branch);
  const destinations = useTransferDestinationsQuery({ branchId: branch.id });
  const title = t('inventory.transfer.formTitle', { branch: branch.name });

  return (
    <LoadedScreen title={title} query={destinations}>
      {({ items }) =>
        items.length > 0 ? (
          <TransferForm title={title} branch={branch} destinations={items} />
        ) : (
          <Screen title={title}>
            <EmptyState icon="map-marker" title={t('inventory.transfer.oneBranch')} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
};

export default TransferFormScreen;
