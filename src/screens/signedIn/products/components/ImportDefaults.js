import { fieldsToAskFor } from '@ambervial/domain/imports/missingChoices';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ChoiceInput, Field, MoneyInput, Section } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import { usePriceWording } from '../../../../hooks/usePriceWording';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrescriptionInput from './PrescriptionInput';

/** Asks for what the file leaves out, and says where its stock will go. */
const ImportDefaults = ({ columns, withGaps }) => {
  const { t } = useTranslation();
  const wording = usePriceWording();
  const { branch, tenant } = useWorkspace();
  const tracking = useWatch({ name: 'defaults.tracking' });
  const fields = fieldsToAskFor(columns, { tracking }, withGaps);
  const inputs = {
    rxRequired: { as: PrescriptionInput },
    taxRate: { kind: 'decimal', suffix: '%' },
    tracking: { as: ChoiceInput, options: useOptions('products.tracking', ['lot', 'count']) },
    batchNo: { kind: 'code' },
    expiry: { kind: 'code' },
    costPrice: { as: MoneyInput },
  };

  return (
    <>
      {fields.length > 0 && (
        <Section gap={5} title={t('imports.defaultsTitle')}>
          {fields.map(field => (
            <Field
              key={field}
              name={`defaults.${field}`}
              label={t(`products.field.${field}`)}
              hint={t(columns[field] ? 'imports.forEmptyCells' : `imports.defaultHint.${field}`, {
                ...wording,
                header: columns[field],
              })}
              {...inputs[field]}
            />
          ))}
        </Section>
      )}
      {columns.price && !tenant.pricesIncludeTax && (
        <Banner icon="percent" message={t('pricing.importNote')} />
      )}
      <Banner
        icon="package-variant-closed"
        message={t(columns.qty || columns.looseQty ? 'imports.stockGoesTo' : 'imports.noStock', {
          branch: branch.name,
        })}
      />
    </>
  );
};

export default ImportDefaults;
