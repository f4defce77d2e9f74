import { NAMED_PERIODS } from '@ambervial/domain/finance/periods';
import { useState } from 'react';
import { useToday } from './useToday';

/**
 * Gives `[{from, to}, props for PeriodFilter]`. `initial` is a period's name, its dates, or nothing for any time.
 * A named period moves on with the date.
 */
export const usePeriod = initial => {
  const today = useToday();
  const [value, onChange] = useState(initial);
  const period = typeof value === 'string' ? NAMED_PERIODS[value](today) : value;

  return [period, { value, period, onChange }];
};
