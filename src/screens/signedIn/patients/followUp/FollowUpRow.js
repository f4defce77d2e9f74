import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListRow, Row, Text } from '../../../../components';
import { REASON_LOOKS, useReasonWords } from './useReasonWords';

const FollowUpRow = ({ row: { fullName, phone, reasons, details }, ...listRow }) => {
  const { t } = useTranslation();
  const describe = useReasonWords();

  return (
    <ListRow
      title={fullName}
      subtitle={phone ?? t('followUp.noPhone')}
      leading={<IconTile size={44} {...REASON_LOOKS[reasons[0]]} />}
      {...listRow}
    >
      <Text>{describe(details[0])}</Text>
      <Row wrap gap={1}>
        {reasons.map(reason => (
          <Badge
            below
            key={reason}
            tone={REASON_LOOKS[reason].tone}
            label={t(`followUp.reason.${reason}`)}
          />
        ))}
      </Row>
    </ListRow>
  );
};

export default FollowUpRow;
