import { useSites } from '../../entities/site/queries';
import { RuleForm } from '../../features/alarmRules/RuleForm';
import { EmptyState, QueryScreen } from '../../shared/ui';

export function RuleEditorScreen({ navigation, route }) {
  const sites = useSites();
  if (!sites.data?.length) {
    return (
      <QueryScreen query={sites} loading="Loading sites…">
        {() => (
          <EmptyState
            icon="business"
            title="No sites yet."
            message="A rule watches a site or a meter."
          />
        )}
      </QueryScreen>
    );
  }
  return <RuleForm rule={route.params?.rule} sites={sites.data} onDone={navigation.goBack} />;
}
