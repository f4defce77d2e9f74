import { unitsIn } from '@ambervial/domain/register/planMoves';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBatchesOnHandQuery } from '../../../../api/stock';
import { Field, QueryView, SelectInput } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useLotLabel } from '../../batches/useLotLabel';

/** Picks one of a product's batches in stock, starting with the first to expire. */
const LotField = ({ name, product }) => {
  const { t } = useTranslation();
  const lotLabel = useLotLabel();
  const { setValue } = useFormContext();
  const query = useBatchesOnHandQuery({
    branchId: useWorkspace().branch.id,
    productId: product.id,
  });
  const firstId = query.currentData?.[0]?.id ?? '';
  useEffect(() => setValue(name, firstId), [name, firstId, setValue]);

  return (
    <QueryView quiet query={query}>
      {batches =>
        batches.length > 0 && (
          <Field
            name={name}
            as={SelectInput}
            label={t('inventory.batch')}
            options={batches.map(batch => ({
              value: batch.id,
              label: lotLabel(batch),
              hint: t('register.units', { count: unitsIn(batch) }),
            }))}
          />
        )
      }
    </QueryView>
  );
};

export default LotField;
