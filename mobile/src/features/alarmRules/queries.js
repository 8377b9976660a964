import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshLiveData } from '../../entities/meter/queries';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { deleteRule, fetchRules, saveRule } from './requests';

const RULES = ['alarmRules'];

export const useRules = () =>
  useQuery({
    queryKey: RULES,
    queryFn: ({ signal }) => fetchRules(signal),
    ...useWhileVisible(false),
  });

/** The list shows the change at once; it is fetched again when it comes back into view. */
function useRuleChange(id, options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess(saved) {
      const others = (rules = []) => rules.filter((rule) => rule.id !== id);
      queryClient.setQueryData(RULES, (rules) => [...others(rules), ...(saved ? [saved] : [])]);
      refreshLiveData(queryClient);
    },
  });
}

export const useSaveRule = (id) =>
  useRuleChange(id, { mutationFn: (fields) => saveRule(id, fields), meta: { silent: true } });

export const useDeleteRule = (id) => useRuleChange(id, { mutationFn: () => deleteRule(id) });
