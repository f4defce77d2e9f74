import { agendaOf } from '@ambervial/domain/medicines/doses';
import { isScheduled } from '@ambervial/domain/medicines/schedule';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panes, Screen, Text, ToolButton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { useHealthCards } from '../health/useHealthCards';
import OpenedDialog from '../medicines/components/OpenedDialog';
import { useMedicines } from '../medicines/useMedicines';
import { useOfferCards } from '../medicines/useOfferCards';
import { useMessageCards } from '../messaging/useMessageCards';
import { useNoticeCards } from '../notices/useNoticeCards';
import { useOrderCards } from '../orders/useOrderCards';
import ProgramSummaries from '../programs/components/ProgramSummaries';
import { usePrograms } from '../programs/usePrograms';
import AddReadingDialog from '../readings/components/AddReadingDialog';
import UrgentBanner from '../readings/components/UrgentBanner';
import { useUrgentReadings } from '../readings/useUrgentReadings';
import Agenda from './components/Agenda';
import AsNeededList from './components/AsNeededList';
import IncompleteNotice from './components/IncompleteNotice';
import NotSavedNotices from './components/NotSavedNotices';
import ZoneQuestion from './components/ZoneQuestion';
import { useDoseCards } from './useDoseCards';
import { useRefillCards } from './useRefillCards';
import { useRenewalCards } from './useRenewalCards';

const TodayScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isPhone } = useLayout();
  const [reading, setReading] = useState();
  const [opened, setOpened] = useState();
  const logReading = type => setReading({ type });

  const { medicines, query } = useMedicines();
  const { unlogged, ...restOfDay } = useMemo(
    () => agendaOf(medicines, now, format.timeZone),
    [medicines, now, format.timeZone],
  );
  const programs = usePrograms().active;
  const isUrgent = useUrgentReadings().length > 0;
  const notices = useNoticeCards();
  const health = useHealthCards({ onLog: logReading });
  const orders = useOrderCards();
  const messages = useMessageCards();
  const offers = useOfferCards();
  const renewals = useRenewalCards(medicines, now);
  const doses = useDoseCards(unlogged, now);
  const refills = useRefillCards({
    medicines,
    onOpened: setOpened,
    now,
    orderedProductIds: orders.orderedProductIds,
  });

  const cards = [
    health.pressing,
    notices.recalls,
    // A pharmacist's message or a new label may change the doses and the refills below it.
    messages.cards,
    offers.cards,
    doses,
    health.readingDue,
    refills,
    orders.cards,
    renewals.cards,
    health.outOfRange,
    notices.backInStock,
  ].flat();
  const queries = [
    query,
    ...[notices, health, orders, messages, offers, renewals].flatMap(source => source.queries),
  ];
  const failed = queries.filter(source => source.error);
  const isLoading = queries.some(source => source.isLoading);
  const isBlank = cards.length === 0 && medicines.length === 0 && programs.length === 0;
  const isCalm = cards.length === 0 && failed.length === 0 && !isLoading && !isUrgent;

  return (
    <Screen
      title={t('common.section.Today')}
      subtitle={isPhone ? format.dayMonth(now) : format.longDay(now)}
      action={
        !isCalm && <ToolButton icon="plus" label={t('today.logReading')} onPress={logReading} />
      }
    >
      <UrgentBanner />
      <NotSavedNotices />
      {failed.length > 0 && <IncompleteNotice failed={failed} alone={isBlank} />}
      {medicines.some(medicine => isScheduled(medicine, now)) && <ZoneQuestion now={now} />}
      <Panes weights={[7, 4]}>
        <Agenda
          {...{ cards, isLoading, isCalm, unlogged }}
          {...restOfDay}
          asNeeded={<AsNeededList medicines={medicines} now={now} />}
          onLogReading={logReading}
        />
        {programs.length > 0 && <ProgramSummaries results={programs} />}
      </Panes>
      <Text variant="secondary" align="center">
        {t('common.notMedicalAdvice')}
      </Text>
      {reading && <AddReadingDialog type={reading.type} onClose={() => setReading(undefined)} />}
      {opened && <OpenedDialog medicine={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
};

export default TodayScreen;
