import { isRunningDay } from '@ambervial/domain/health/deviceRecords';
import { dateIn } from '@ambervial/domain/time';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeleteReadingMutation } from '../../../../api/health';
import { Badge, ConfirmDialog, IconButton, ListRow, Text } from '../../../../components';
import { discardQueued } from '../../../../redux/queueActions';
import { whenTaken } from '../describeLatest';
import { useReadingWords } from '../useReadingWords';
import EditReadingDialog from './EditReadingDialog';
import RangeBadge from './RangeBadge';

const ReadingRow = ({ reading }) => {
  const { t, format, valueWithUnit, pulseOrMeal } = useReadingWords();
  const dispatch = useDispatch();
  const [deleteReading] = useDeleteReadingMutation();
  const [dialog, setDialog] = useState();
  const { queueKey, refusal, pharmacyName } = reading;
  const named = {
    value: valueWithUnit(reading),
    when: whenTaken(reading, format, format.recentInSentence),
  };
  const close = () => setDialog(undefined);

  return (
    <>
      <ListRow
        title={named.value}
        subtitle={[
          whenTaken(reading, format),
          pulseOrMeal(reading),
          reading.source === 'device' && t('health.reading.synced'),
          reading.importId && t('health.reading.imported'),
          pharmacyName && t('sharing.counter.takenBy', { name: pharmacyName }),
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={<RangeBadge reading={reading} />}
        action={
          !pharmacyName && (
            <>
              {!queueKey && (
                <IconButton
                  icon="pencil"
                  tone="muted"
                  label={t('health.reading.editNamed', named)}
                  onPress={() => setDialog('edit')}
                />
              )}
              <IconButton
                icon="delete-outline"
                tone="muted"
                label={t('health.reading.deleteNamed', named)}
                onPress={() => setDialog('delete')}
              />
            </>
          )
        }
      >
        {reading.note && (
          <Text variant="secondary" tone="plain">
            {reading.note}
          </Text>
        )}
        {queueKey && !refusal && <Badge tone="info" label={t('health.reading.waiting')} />}
        {refusal && (
          <Text variant="secondary" tone="danger">
            {t('health.reading.notSaved', { reason: refusal })}
          </Text>
        )}
      </ListRow>
      {dialog === 'edit' && <EditReadingDialog reading={reading} onClose={close} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('health.reading.deleteTitle')}
          message={t(
            isRunningDay(reading, dateIn(Date.now(), format.timeZone))
              ? 'health.reading.deleteRunning'
              : 'health.reading.deleteMessage',
            named,
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            queueKey ? dispatch(discardQueued(queueKey)) : deleteReading(reading.id)
          }
          onClose={close}
        />
      )}
    </>
  );
};

export default ReadingRow;
