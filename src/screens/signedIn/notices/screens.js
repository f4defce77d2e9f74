import RecallNoticeScreen from './RecallNoticeScreen';

export default { RecallNotice: RecallNoticeScreen };
