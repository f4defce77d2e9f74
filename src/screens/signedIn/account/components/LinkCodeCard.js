import { MINUTE_MS } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { useMakeLinkCodeMutation } from '../../../../api/patientLinks';
import { Button, Card, Column, EmptyState, Text } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';

const LinkCodeCard = ({ isFurther }) => {
  const { t } = useTranslation();
  const [makeCode, { data, startedTimeStamp }] = useMakeLinkCodeMutation();
  // Counted from the tap, since the tablet's clock may differ from the server's.
  const ageMs = Math.max(useNow(5000) - startedTimeStamp, 0);
  const minutesLeft = data && Math.ceil(data.minutes - ageMs / MINUTE_MS);

  return (
    <Card>
      {minutesLeft > 0 ? (
        <Column align="center" padding={6}>
          <Text variant="heading" align="center">
            {t('patients.own.readOut')}
          </Text>
          <Text variant="figure" align="center" role="status">
            {data.code.match(/.{1,3}/g).join(' ')}
          </Text>
          <Text tone="muted" align="center">
            {t('patients.own.worksFor', { count: minutesLeft })}
          </Text>
          <Button kind="link" label={t('patients.own.newCode')} onPress={() => makeCode()} />
        </Column>
      ) : (
        <EmptyState
          icon="link-variant"
          title={t(isFurther ? 'patients.own.inviteFurther' : 'patients.own.invite')}
          message={t('patients.own.inviteHint')}
          action={
            <Button
              kind={isFurther ? 'secondary' : 'primary'}
              label={t('patients.own.showCode')}
              onPress={() => makeCode()}
            />
          }
        />
      )}
    </Card>
  );
};

export default LinkCodeCard;
