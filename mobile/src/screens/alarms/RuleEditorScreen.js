import { useSites } from '../../entities/site/queries';
import { NO_SITES } from '../../entities/site/siteLooks';
import { RuleForm } from '../../features/alarmRules/RuleForm';
import { EmptyState, QueryScreen } from '../../shared/ui';

export function RuleEditorScreen({ navigation, route }) {
  const sites = useSites();
  if (!sites.data?.length) {
    return (
      <QueryScreen query={sites} loading="Loading sites…">
        {() => <EmptyState {...NO_SITES} />}
      </QueryScreen>
    );
  }
  return <RuleForm rule={route.params?.rule} sites={sites.data} onDone={navigation.goBack} />;
}
