import { isActive } from '@ambervial/domain/prescriptions/draws';
import { itemsOnFile, itemsToRepeat } from '@ambervial/domain/prescriptions/itemsToRepeat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { usePrescriptionsInfiniteQuery } from '../../../../api/prescriptions';
import { Button, QueryView, Row, Section, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import FiledItem from './FiledItem';
import FiledPrescription from './FiledPrescription';

const isCurrent = ({ items }) => items.some(item => isActive(item) || item.waitingUnits > 0);

const PatientPrescriptions = ({ patientId, isQuiet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useWorkspace().can('write', 'patients');
  const query = usePrescriptionsInfiniteQuery(patientId);
  const [showsPast, setShowsPast] = useState(false);
  const all = itemsOf(query.currentData);
  const current = all.filter(isCurrent);
  const shown = showsPast ? [...current, ...all.filter(one => !isCurrent(one))] : current;
  const repeat = itemsToRepeat(itemsOnFile(all), Date.now());
  const isFirstSupply = repeat.items.every(item => !item.lastSuppliedAt);

  const dispense = items =>
    navigation.navigate('Dispense', { patientId, itemIds: items.map(item => item.id) });

  const mainKind = isQuiet ? 'secondary' : 'primary';
  const buttons = (
    <Row wrap>
      <Button
        grow
        kind={repeat.items.length > 0 ? 'secondary' : mainKind}
        icon="plus"
        label={t('dispensing.file.add')}
        onPress={() => dispense([])}
      />
      {repeat.items.length > 0 && (
        <Button
          grow
          kind={mainKind}
          icon={isFirstSupply ? 'pill' : 'repeat'}
          label={t(isFirstSupply ? 'dispensing.title' : 'dispensing.file.repeat')}
          onPress={() => dispense(repeat.items)}
        />
      )}
    </Row>
  );

  return (
    <Section title={t('dispensing.file.title')} action={writes && query.currentData && buttons}>
      <QueryView quiet query={query}>
        {() => shown.length === 0 && <Text tone="muted">{t('dispensing.file.empty')}</Text>}
      </QueryView>
      {shown.map(prescription => (
        <FiledPrescription key={prescription.id} prescription={prescription}>
          {prescription.items.map(item => (
            <FiledItem
              key={item.id}
              item={item}
              isDue={repeat.due.some(({ id }) => id === item.id)}
              onPress={writes && (() => dispense([item]))}
            />
          ))}
        </FiledPrescription>
      ))}
      {(shown.length < all.length || query.hasNextPage) && (
        <Row>
          <Button
            kind="link"
            icon="chevron-down"
            label={t('dispensing.file.past')}
            onPress={() => (shown.length < all.length ? setShowsPast(true) : query.fetchNextPage())}
          />
        </Row>
      )}
    </Section>
  );
};

export default PatientPrescriptions;
