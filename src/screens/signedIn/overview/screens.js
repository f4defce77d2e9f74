import OverviewScreen from './OverviewScreen';

export default {
  Overview: OverviewScreen,
};
