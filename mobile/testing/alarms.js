export { addHighLoadRule, sendPower } from '../../server/testing/alarmScenes.cjs';
export { startPushRelay } from '../../server/testing/pushRelay';
