import { useTranslation } from 'react-i18next';
import { Column, FigureRow, IconButton, QueryView, SelectInput } from '../../../../components';
import { useSubstanceOptions } from '../useSubstanceOptions';

const SubstancesInput = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const [substances, options] = useSubstanceOptions();

  return (
    <>
      <Column gap={0}>
        {value.map(name => (
          <FigureRow key={name} title={name}>
            <IconButton
              icon="close"
              tone="muted"
              label={t('checks.substances.remove', { name })}
              onPress={() => onChange(value.filter(other => other !== name))}
            />
          </FigureRow>
        ))}
      </Column>
      <QueryView query={substances}>
        {() => (
          <SelectInput
            label={t('checks.substances.add')}
            options={options}
            error={error}
            onChange={name => onChange([...new Set([...value, name])])}
          />
        )}
      </QueryView>
    </>
  );
};

export default SubstancesInput;
