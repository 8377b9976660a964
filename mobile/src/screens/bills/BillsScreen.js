import { useNavigation } from '@react-navigation/native';
import { OwnBillRow } from '../../entities/bill/OwnBillRow';
import { useOwnBills } from '../../features/bills/queries';
import { ListScreen, SimulatedNotice } from '../../shared/ui';

const NO_BILLS = {
  icon: 'receipt',
  title: 'No bills yet.',
  message: 'Each month’s bill appears here once your site has published it.',
};

export function BillsScreen() {
  const { navigate } = useNavigation();
  return (
    <ListScreen
      query={useOwnBills()}
      loading="Loading your bills…"
      header={<SimulatedNotice />}
      renderItem={(bill) => (
        <OwnBillRow bill={bill} onPress={() => navigate('Bill', { billId: bill.id })} />
      )}
      empty={NO_BILLS}
    />
  );
}
