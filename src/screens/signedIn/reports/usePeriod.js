import { NAMED_PERIODS } from '@ambervial/domain/finance/periods';
import { useState } from 'react';
import { useToday } from '../../../hooks/useToday';

/** Gives `[{from, to}, props for PeriodFilter]`. A named period moves on with the date. */
export const usePeriod = initialName => {
  const today = useToday();
  const [choice, onChange] = useState({ name: initialName });
  const period = choice.dates ?? NAMED_PERIODS[choice.name](today);

  return [period, { name: choice.name, period, onChange }];
};
