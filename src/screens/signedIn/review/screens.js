import FileFromOrderScreen from './FileFromOrderScreen';
import OrderReviewScreen from './OrderReviewScreen';
import ReviewScreen from './ReviewScreen';

export default {
  Review: ReviewScreen,
  OrderReview: OrderReviewScreen,
  FileFromOrder: FileFromOrderScreen,
};
