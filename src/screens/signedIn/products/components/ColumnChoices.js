import { IMPORT_FIELDS } from '@ambervial/domain/schemas/imports';
import { assignColumn } from '@ambervial/domain/sheets/assignColumn';
import { useTranslation } from 'react-i18next';
import { Banner, ChoiceInput, Section, SheetColumns } from '../../../../components';
import { usePriceWording } from '../../../../hooks/usePriceWording';

const FIELDS = Object.keys(IMPORT_FIELDS);

const ColumnChoices = ({ preview, value: columns, onChange }) => {
  const { hasHeader, priceColumns } = preview;
  const { t } = useTranslation();
  const wording = usePriceWording();
  const options = FIELDS.map(field => ({ value: field, label: t(`products.field.${field}`) }));

  return (
    <Section gap={4} title={t('imports.columnsQuestion')}>
      {priceColumns.length > 1 && (
        <ChoiceInput
          label={t('imports.priceQuestion', wording)}
          options={[
            ...priceColumns.map(header => ({ value: header, label: header })),
            { value: null, label: t('imports.noneOfThese') },
          ]}
          value={columns.price}
          onChange={header =>
            onChange(header ? assignColumn(columns, header, 'price') : { ...columns, price: null })
          }
        />
      )}
      {hasHeader && columns.price === null && (
        <Banner tone="caution" message={t('imports.noPrices')} />
      )}
      <SheetColumns preview={preview} options={options} value={columns} onChange={onChange} />
    </Section>
  );
};

export default ColumnChoices;
