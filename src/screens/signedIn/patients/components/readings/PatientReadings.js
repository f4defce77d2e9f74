import { useEffect, useState } from 'react';
import { usePatientChartsQuery } from '../../../../../api/sharing';
import { Button, Column, FigureRow, QueryView, Section, Text } from '../../../../../components';
import { toast } from '../../../../../utils/toast';
import RangeBadge from '../../../readings/components/RangeBadge';
import { useReadingWords } from '../../../readings/useReadingWords';
import ChartDialog from './ChartDialog';
import CounterReadingDialog from './CounterReadingDialog';
import SharedMedicinesDialog from './SharedMedicinesDialog';

const rowsOf = ({ charts, medicinesSharedAt: sharedAt }, t) => [
  ...charts.map(chart => ({
    ...chart,
    title: t(`health.type.${chart.type}`),
    Dialog: ChartDialog,
  })),
  ...(sharedAt
    ? [{ sharedAt, title: t('sharing.record.medicines'), Dialog: SharedMedicinesDialog }]
    : []),
];

/** A record's readings at the counter and what its person shares. What is open closes when its sharing ends. */
const PatientReadings = ({ patient }) => {
  const { t, format, valueWithUnit } = useReadingWords();
  const overview = usePatientChartsQuery({ patientId: patient.id });
  const [opened, setOpened] = useState();
  const [isAdding, setAdding] = useState(false);
  const rows = overview.data ? rowsOf(overview.data, t) : [];
  const hasEnded = opened?.sharedAt && !rows.some(row => row.type === opened.type && row.sharedAt);

  useEffect(() => {
    if (hasEnded) {
      setOpened(undefined);
      toast(t('sharing.record.ended'));
    }
  }, [hasEnded, t]);

  const describe = ({ sharedAt, latestAtCounter: latest }) => [
    sharedAt && t('sharing.record.since', { date: format.date(sharedAt) }),
    latest &&
      t('sharing.counter.latest', {
        value: valueWithUnit(latest),
        when: format.recent(latest.takenAt),
      }),
  ];

  return (
    <Section
      gap={2}
      title={t('sharing.record.title')}
      action={
        <Button kind="link" icon="plus" label={t('health.add')} onPress={() => setAdding(true)} />
      }
    >
      <QueryView quiet query={overview}>
        {() => (
          <Column gap={0}>
            {rows.map(row => (
              <FigureRow
                key={row.title}
                title={row.title}
                subtitle={describe(row).filter(Boolean).join('\n')}
                icon="chevron-right"
                onPress={() => setOpened(row)}
              >
                {!row.sharedAt && <RangeBadge reading={row.latestAtCounter} />}
              </FigureRow>
            ))}
            {rows.length === 0 && <Text tone="muted">{t('sharing.record.empty')}</Text>}
          </Column>
        )}
      </QueryView>
      {opened && !hasEnded && (
        <opened.Dialog patient={patient} row={opened} onClose={() => setOpened(undefined)} />
      )}
      {isAdding && <CounterReadingDialog patient={patient} onClose={() => setAdding(false)} />}
    </Section>
  );
};

export default PatientReadings;
