import HealthScreen from './HealthScreen';
import MeasurementScreen from './MeasurementScreen';
import ReadingHistoryScreen from './ReadingHistoryScreen';
import ReadingImportReviewScreen from './ReadingImportReviewScreen';
import ReadingImportScreen from './ReadingImportScreen';

export default {
  Health: HealthScreen,
  Measurement: MeasurementScreen,
  ReadingHistory: ReadingHistoryScreen,
  ReadingImport: ReadingImportScreen,
  ReadingImportReview: ReadingImportReviewScreen,
};
