import { openShiftOf } from '@ambervial/domain/finance/till';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTillQuery } from '../../../../api/finance';
import {
  Banner,
  Button,
  Card,
  Column,
  Panes,
  QueryView,
  Row,
  Section,
  Text,
} from '../../../../components';
import CashSteps from '../../../../components/cash/CashSteps';
import { useFormat } from '../../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import TillShifts from '../../shifts/components/TillShifts';
import CloseDayDialog from './CloseDayDialog';
import FloatDialog from './FloatDialog';
import MethodTotals from './MethodTotals';

// Sales send no event, to keep them light.
const REFRESH_MS = 15000;

const OpenTill = ({ branchId, onShowClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { tenant } = useWorkspace();
  const query = useFreshOnFocus(useOpenTillQuery({ branchId }), REFRESH_MS);
  const [dialog, setDialog] = useState();
  const closeDialog = () => setDialog(undefined);

  return (
    <QueryView query={query}>
      {till => (
        <>
          {till.closedThrough >= today && (
            <Banner
              tone="good"
              title={t('finance.todayClosed')}
              message={t('finance.countsTomorrow')}
            />
          )}
          {till.firstDate < today && (
            <Banner
              tone="caution"
              message={t('finance.leftOpen', { date: format.date(till.firstDate) })}
            />
          )}
          <Panes>
            <Section title={t('finance.drawer')}>
              <Card>
                <Text variant="figure">{format.money(till.expectedCash)}</Text>
                <CashSteps till={till} />
                {openShiftOf(till) && (
                  <Text variant="secondary">
                    {t('shifts.stillOpen', { name: openShiftOf(till).staffName })}
                  </Text>
                )}
                <Row wrap>
                  <Button
                    grow
                    kind="secondary"
                    label={t('finance.setFloat')}
                    onPress={() => setDialog('float')}
                  />
                  {till.date <= till.lastDay && (
                    <Button
                      grow
                      icon="lock"
                      label={t('finance.closeDay')}
                      disabled={Boolean(openShiftOf(till)) && till.firstDate === till.date}
                      onPress={() => setDialog('close')}
                    />
                  )}
                </Row>
              </Card>
            </Section>
            <Column gap={6}>
              {(tenant.shiftsEnabled || till.shifts) && (
                <TillShifts
                  till={till}
                  link={
                    <Button
                      kind="link"
                      label={t('shifts.all')}
                      onPress={() => navigation.navigate('Shifts')}
                    />
                  }
                />
              )}
              <MethodTotals title={t('finance.sinceLastClose')} methods={till.methods} />
            </Column>
          </Panes>
          {dialog === 'float' && <FloatDialog till={till} onClose={closeDialog} />}
          {dialog === 'close' && (
            <CloseDayDialog till={till} onClosed={onShowClose} onClose={closeDialog} />
          )}
        </>
      )}
    </QueryView>
  );
};

export default OpenTill;
