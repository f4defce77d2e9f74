import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../../components';
import { seenFrom } from '../describeAlert';
import AlertBanner from './AlertBanner';
import OverrideDialog from './OverrideDialog';

/** The alerts of one product, or all of them, with the notes folded away. `checks` is from `useSafetyChecks`. */
const AlertList = ({ checks, productId }) => {
  const { t } = useTranslation();
  const [showsNotes, setShowsNotes] = useState(false);
  const [answering, setAnswering] = useState();
  const alerts = checks.alerts
    .filter(alert => !productId || alert.productIds.includes(productId))
    .map(alert => seenFrom(alert, productId));
  const notes = alerts.filter(alert => alert.severity === 'note');

  const renderAlert = alert => (
    <AlertBanner
      key={alert.key}
      alert={alert}
      named={!productId}
      action={
        alert.needsReason &&
        !alert.isRecorded && (
          <Button
            kind={alert.reason ? 'link' : 'secondary'}
            label={t(alert.reason ? 'checks.changeReason' : 'checks.giveReason')}
            onPress={() => setAnswering(alert)}
          />
        )
      }
    />
  );

  return (
    (alerts.length > 0 || answering) && (
      <Column gap={2}>
        {alerts.filter(alert => !notes.includes(alert)).map(renderAlert)}
        {notes.length > 0 && (
          <Row>
            <Button
              kind="link"
              icon={showsNotes ? 'chevron-up' : 'chevron-down'}
              label={t('checks.notes', { count: notes.length })}
              aria-expanded={showsNotes}
              onPress={() => setShowsNotes(!showsNotes)}
            />
          </Row>
        )}
        {showsNotes && notes.map(renderAlert)}
        {answering && (
          <OverrideDialog
            checks={checks}
            alert={answering}
            onClose={() => setAnswering(undefined)}
          />
        )}
      </Column>
    )
  );
};

export default AlertList;
