import { particularsOf, titleOfEntry } from '@ambervial/domain/register/describeEntry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Dialog, Row, Stat, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { signed } from '../../../../utils/signed';
import CorrectionDialog from './CorrectionDialog';

const EntryDialog = ({ entry, mayCorrect, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isCorrecting, setCorrecting] = useState(false);

  return isCorrecting ? (
    <CorrectionDialog entry={entry} onClose={onClose} />
  ) : (
    <Dialog
      title={titleOfEntry(entry, t)}
      onClose={onClose}
      footer={
        mayCorrect && (
          <Button
            kind="secondary"
            icon="pencil"
            label={t('register.correct')}
            onPress={() => setCorrecting(true)}
          />
        )
      }
    >
      <Text tone="muted">
        {t('register.entryAt', { number: entry.number, at: format.dateTime(entry.at) })}
      </Text>
      <Row wrap>
        {entry.units !== 0 && (
          <Stat label={t('register.field.units')} value={signed(entry.units, format.number)} />
        )}
        <Stat label={t('register.field.balance')} value={format.number(entry.balance)} />
      </Row>
      {particularsOf(entry, t).map(({ name, label, value }) => (
        <DetailRow key={name} label={label} value={value} />
      ))}
    </Dialog>
  );
};

export default EntryDialog;
