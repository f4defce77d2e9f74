import { FigureRow, Row } from '../../../../../components';
import RangeBadge from '../../../readings/components/RangeBadge';
import { whenTaken } from '../../../readings/describeLatest';
import { useReadingWords } from '../../../readings/useReadingWords';

const ReadingLine = ({ reading, children }) => {
  const { format, valueWithUnit, pulseOrMeal } = useReadingWords();
  const details = [whenTaken(reading, format), pulseOrMeal(reading), reading.staffName];

  return (
    <FigureRow title={valueWithUnit(reading)} subtitle={details.filter(Boolean).join(' · ')}>
      <Row gap={1}>
        <RangeBadge reading={reading} />
        {children}
      </Row>
    </FigureRow>
  );
};

export default ReadingLine;
