import { usualValidUntil } from '@ambervial/domain/prescriptions/validity';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, DateInput, Field } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import FieldRow from './FieldRow';
import KnownPrescribers from './KnownPrescribers';

/** Who wrote a prescription and when, in a Form that starts from `blankPaper`. Its `products` decide how long it usually lasts. */
const PaperFields = ({ name, products, onScan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant } = useWorkspace();
  const pathOf = field => (name ? `${name}.${field}` : field);
  const named = field => ({ name: pathOf(field), label: t(`dispensing.paper.${field}`) });
  const issuedOn = useWatch({ name: pathOf('issuedOn') });

  return (
    <Column>
      <FieldRow widths={[200, 160, 160]}>
        <Field
          {...named('prescriber')}
          autoCapitalize="words"
          autoCorrect={false}
          onScan={onScan}
        />
        <Field {...named('issuedOn')} as={DateInput} />
        <Field
          {...named('validUntil')}
          as={DateInput}
          clearable
          placeholder={format.date(usualValidUntil(issuedOn, products, tenant))}
        />
      </FieldRow>
      <Field name={pathOf('prescriber')} as={KnownPrescribers} />
    </Column>
  );
};

export default PaperFields;
