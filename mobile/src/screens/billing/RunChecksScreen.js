import { OutdatedNotice } from '../../features/billingRuns/OutdatedNotice';
import { useRun } from '../../features/billingRuns/queries';
import { CheckCard } from '../../features/reviewChecks/CheckCard';
import { groupOf } from '../../features/reviewChecks/checkGroups';
import { GroupAction } from '../../features/reviewChecks/GroupAction';
import { ListScreen, Stack, Text } from '../../shared/ui';

const NONE_LEFT = { icon: 'checkmark', tone: 'good', title: 'None of these are left.' };

export function RunChecksScreen({ navigation, route }) {
  const { runId, kind } = route.params;
  const query = useRun(runId);
  const run = query.data;
  const group = run && groupOf(run, kind);

  return (
    <ListScreen
      // Each group starts at its top.
      key={kind}
      query={query}
      loading="Loading the checks…"
      items={group?.checks}
      header={
        group && (
          <>
            <Stack gap="tight">
              <Text variant="section" role="heading" aria-level={2}>
                {group.title}
              </Text>
              <Text variant="secondary">{group.advice}</Text>
            </Stack>
            <OutdatedNotice run={run} />
          </>
        )
      }
      renderItem={(check) => <CheckCard run={run} check={check} fixes={group.fixes} />}
      empty={NONE_LEFT}
      footer={
        run?.status === 'draft' && (
          <GroupAction
            run={run}
            group={group}
            onOpenGroup={(next) => navigation.setParams({ kind: next })}
            onFinished={navigation.goBack}
          />
        )
      }
    />
  );
}
