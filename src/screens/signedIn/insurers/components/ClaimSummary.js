import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Stat, Text, Tiles } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ReceiveDialog from './ReceiveDialog';

const PARTS = ['waiting', 'paid', 'writtenOff', 'rebilled'];

const ClaimSummary = ({ claim, insurer }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [isReceiving, setReceiving] = useState(false);

  return (
    <Column gap={2} padding={4}>
      <Tiles>
        {['total', ...PARTS.filter(part => claim[part] > 0)].map(name => (
          <Stat key={name} label={t(`insurers.claim.figure.${name}`)} value={money(claim[name])} />
        ))}
      </Tiles>
      {claim.firstTotal !== claim.total && (
        <Text variant="secondary">
          {t('insurers.claim.lowered', { amount: money(claim.firstTotal) })}
        </Text>
      )}
      {claim.status === 'answered' && insurer?.toReceive > 0 && (
        <Banner
          message={t('insurers.payment.awaited', {
            name: insurer.name,
            amount: money(insurer.toReceive),
          })}
          action={
            <Button label={t('insurers.payment.record')} onPress={() => setReceiving(true)} />
          }
        />
      )}
      {isReceiving && <ReceiveDialog insurer={insurer} onClose={() => setReceiving(false)} />}
    </Column>
  );
};

export default ClaimSummary;
