import { useNavigation } from '@react-navigation/native';
import { useOnline } from '../../shared/api/connection';
import { Button, Notice } from '../../shared/ui';
import { useRun } from '../billingRuns/queries';
import { HoldButton } from './buttons';

/** What an operator can do to a bill. A held bill's own status does not say if its run is a draft. */
export function DraftActions({ bill }) {
  const { navigate } = useNavigation();
  const online = useOnline();
  const isDraft = (useRun(bill.runId).data ?? bill).status === 'draft';
  return (
    <>
      {bill.held && (
        <Notice
          tone="neutral"
          icon="pause-circle"
          message="Held out of this run. The tenant does not see it, and its amount is carried to a later bill."
        />
      )}
      {isDraft && !bill.held && (
        <Button
          variant="outline"
          icon="add-circle-outline"
          label="Add a credit or charge"
          disabled={!online}
          onPress={() => navigate('BillEntry', { billId: bill.id })}
        />
      )}
      {isDraft && <HoldButton bill={bill} />}
    </>
  );
}
