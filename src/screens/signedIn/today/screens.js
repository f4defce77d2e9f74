import TodayScreen from './TodayScreen';

export default { Today: TodayScreen };
