import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SHOWN_AT_FIRST = 3;

const WhoLooked = ({ looks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(SHOWN_AT_FIRST);

  return (
    <>
      <Divider />
      <Text bold>{t('sharing.whoLooked')}</Text>
      {looks.length === 0 && <Text tone="muted">{t('sharing.nobodyLooked')}</Text>}
      {looks.slice(0, count).map(({ id, staffName, pharmacyName, subject, place, at }) => (
        <Column key={id} accessible gap={0}>
          <Text>{`${staffName}, ${pharmacyName}`}</Text>
          <Text variant="secondary">
            {`${t(`sharing.${subject}.look.${place}`)} · ${format.recent(at)}`}
          </Text>
        </Column>
      ))}
      {looks.length > count && (
        <Button kind="link" label={t('common.loadMore')} onPress={() => setCount(Infinity)} />
      )}
    </>
  );
};

export default WhoLooked;
