import { fieldsToAskFor } from '@ambervial/domain/imports/missingChoices';
import { useTranslation } from 'react-i18next';
import { Banner, Field, MoneyInput, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrescriptionInput from './PrescriptionInput';

/** Asks for what the file leaves out, and says where its stock will go. */
const ImportDefaults = ({ columns, withGaps }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const fields = fieldsToAskFor(columns, withGaps);
  const inputs = {
    rxRequired: { as: PrescriptionInput },
    taxRate: { kind: 'decimal', suffix: '%' },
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
                header: columns[field],
              })}
              {...inputs[field]}
            />
          ))}
        </Section>
      )}
      <Banner
        icon="package-variant-closed"
        message={t(columns.qty ? 'imports.stockGoesTo' : 'imports.noStock', {
          branch: branch.name,
        })}
      />
    </>
  );
};

export default ImportDefaults;
