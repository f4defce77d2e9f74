import HealthScreen from './HealthScreen';
import MeasurementScreen from './MeasurementScreen';
import ReadingHistoryScreen from './ReadingHistoryScreen';

export default {
  Health: HealthScreen,
  Measurement: MeasurementScreen,
  ReadingHistory: ReadingHistoryScreen,
};
