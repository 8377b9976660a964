import { isIssued } from '@emc/rules/runStates';
import { useOnline } from '../../shared/api/connection';
import { useShareFile } from '../../shared/files/useShareFile';
import { Button } from '../../shared/ui';
import { fetchRunCsv } from './requests';

export function ExportButton({ run }) {
  const online = useOnline();
  const share = useShareFile(async () => ({
    name: `bills-${run.period}${isIssued(run.status) ? '' : '-draft'}.csv`,
    type: 'text/csv',
    bytes: await fetchRunCsv(run.id),
  }));
  return (
    <Button
      variant="outline"
      icon="download-outline"
      label="Export CSV"
      disabled={!online}
      {...share}
    />
  );
}
