import { SEVERITIES } from '@emc/rules/alarmRule';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { LIVE, refreshLiveData } from '../../entities/meter/queries';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { countOf } from '../../shared/format';
import { showToast } from '../../shared/ui';
import { fetchOpenAlarms, postAcknowledgement } from './requests';

// Active before acknowledged, then by severity, so that a large outage never buries a critical alarm.
const weightOf = ({ state, severity }) =>
  (state === 'active' ? SEVERITIES.length : 0) + SEVERITIES.indexOf(severity);
const worstFirst = (alarms) => [...alarms].sort((a, b) => weightOf(b) - weightOf(a));

export const useOpenAlarms = () =>
  useQuery({
    queryKey: [LIVE, 'alarms'],
    queryFn: ({ signal }) => fetchOpenAlarms(signal),
    select: worstFirst,
    ...useWhileVisible(),
  });

export function useAcknowledge() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postAcknowledgement,
    onSuccess: (answer, alarms) => {
      showToast(`${countOf(alarms.length, 'alarm')} acknowledged.`);
      return refreshLiveData(queryClient);
    },
  });
}
