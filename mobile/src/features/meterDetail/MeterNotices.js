import { concernLook } from '../../entities/meter/concerns';
import { formatAgo, formatDateTime, formatDuration } from '../../shared/format';
import { Notice } from '../../shared/ui';

function silenceOf({ lastSeen, serverNow, gateway }) {
  if (!lastSeen) {
    return { title: 'No readings yet', message: 'Connect it, import a file or enter a hand read.' };
  }
  return {
    title: `No reading for ${formatDuration(serverNow - Date.parse(lastSeen))}`,
    message: `Check its power and its connection${gateway ? ` to ${gateway}` : ''}.`,
  };
}

/** What is wrong with a meter, each with what to do about it. */
export function MeterNotices({ meter, isSilent, alarms = [], onOpenAlarms, onRecordSwap }) {
  return (
    <>
      {alarms.map(({ id, name, message, severity, state, raisedAt }) => (
        <Notice
          key={id}
          {...concernLook(severity)}
          title={`${name} • ${state === 'active' ? formatAgo(raisedAt, meter.serverNow) : state}`}
          message={message}
          action={state === 'active' && { label: 'Open Alarms', onPress: onOpenAlarms }}
        />
      ))}
      {isSilent && <Notice {...concernLook('silent')} {...silenceOf(meter)} />}
      {meter.fellAt && (
        <Notice
          {...concernLook('fallen')}
          title={`The register fell on ${formatDateTime(meter.fellAt)}`}
          message="No use is counted until that is explained. If the meter was replaced, record the swap."
          action={{ label: 'Record the swap', onPress: onRecordSwap }}
        />
      )}
    </>
  );
}
