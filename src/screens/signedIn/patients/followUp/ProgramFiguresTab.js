import { COUNT_STEP, FIGURES } from '@ambervial/domain/followUp/programFigures';
import { PROGRAM_NAMES } from '@ambervial/domain/programs/programs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgramFiguresInfiniteQuery } from '../../../../api/followUps';
import {
  BranchFilter,
  Chips,
  FilterBar,
  ListRow,
  PagedList,
  PagedTable,
  DetailRow,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { useLayout } from '../../../../hooks/useLayout';
import { useOptions } from '../../../../hooks/useOptions';

const ProgramFiguresTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const programs = useOptions('terms.program', PROGRAM_NAMES);
  const [program, setProgram] = useState(PROGRAM_NAMES[0]);
  const [branchId, setBranchId] = useState();
  const months = useFreshOnFocus(useProgramFiguresInfiniteQuery({ program, branchId }));

  const rangeOf = count =>
    count
      ? `${format.number(count)}–${format.number(count + COUNT_STEP - 1)}`
      : t('followUp.figures.few', { least: COUNT_STEP });
  const monthOf = ({ month }) => format.monthYear(month);
  const figures = FIGURES.map(figure => ({
    title: t(`followUp.figures.${figure}`),
    isNumber: true,
    render: month => rangeOf(month[figure]),
    tone: month => (month[figure] ? undefined : 'muted'),
  }));
  const renderStacked = month => (
    <ListRow title={monthOf(month)}>
      {figures.map(({ title, render }) => (
        <DetailRow key={title} label={title} value={render(month)} />
      ))}
    </ListRow>
  );

  return (
    <>
      <FilterBar>
        <Chips
          label={t('followUp.figures.title')}
          options={programs}
          value={program}
          onChange={setProgram}
        />
        <BranchFilter value={branchId} onChange={setBranchId} />
      </FilterBar>
      <Text variant="secondary">{t('followUp.figures.hint')}</Text>
      {isPhone ? (
        <PagedList query={months} keyOf={monthOf} renderItem={renderStacked} />
      ) : (
        <PagedTable
          query={months}
          keyOf={monthOf}
          columns={[{ title: t('followUp.figures.month'), render: monthOf }, ...figures]}
        />
      )}
    </>
  );
};

export default ProgramFiguresTab;
