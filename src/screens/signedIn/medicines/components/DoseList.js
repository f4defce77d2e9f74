import { Card } from '../../../../components';
import DoseRow from './DoseRow';

const DoseList = ({ doses, ...row }) => (
  <Card divided>
    {doses.map(dose => (
      <DoseRow key={dose.key} dose={dose} {...row} />
    ))}
  </Card>
);

export default DoseList;
