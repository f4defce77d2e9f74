import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductSubstancesQuery } from '../../../../api/safety';
import { Badge, FigureRow } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SubstancesDialog from './SubstancesDialog';

const SubstancesRow = ({ product }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isEditing, setEditing] = useState(false);
  const { currentData: found, error } = useProductSubstancesQuery(product.id);
  const names = found?.substances.join(', ');
  const isEditable = found && can('write', 'patients');

  return (
    <>
      <FigureRow
        title={t('checks.substances.title')}
        subtitle={found ? names || t('checks.substances.none') : (error?.message ?? '…')}
        {...(isEditable && { icon: 'pencil', onPress: () => setEditing(true) })}
      >
        {found?.isPartial && (
          <Badge
            tone="caution"
            label={t(`checks.substances.${names ? 'partlyChecked' : 'notChecked'}`)}
          />
        )}
      </FigureRow>
      {isEditing && found && (
        <SubstancesDialog product={product} found={found} onClose={() => setEditing(false)} />
      )}
    </>
  );
};

export default SubstancesRow;
