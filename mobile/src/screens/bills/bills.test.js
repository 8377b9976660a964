import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { openTab, renderApp, renderSignedIn, setNetwork, withStandIn } from '../../../testing';
import {
  button,
  draftJuly,
  IN_AUGUST,
  press,
  stopTampering,
  tamperWith,
} from '../../../testing/billing';
import { files, fillDisk } from '../../../testing/doubles/fileSystem';
import { loadScriptAssets } from '../../../testing/doubles/scriptAssets';
import { shared } from '../../../testing/doubles/sharing';
import { relaunch, unlockWith } from '../../../testing/signIn';
import { cacheIsStored } from '../../../testing/storedCache';
import { signOut } from '../../shared/auth';
import { openScreen } from '../../shared/navigation/navigationRef';

const standIn = withStandIn({ now: IN_AUGUST });
const CHANDLERY = { tenant: 'chandlery' };
let july, own, neighbours, pdf;

beforeAll(async () => {
  july = await draftJuly(standIn);
  await july.advance('approve', 'publish');
  const bills = await july.bills();
  [own, neighbours] = ['The Chandlery', 'Harbour Café'].map((name) =>
    bills.find((bill) => bill.tenantName === name),
  );
  pdf = await july.colleague.get(`/bills/${own.id}/pdf`);
});

afterEach(stopTampering);

async function openBills(options) {
  await renderSignedIn(standIn, CHANDLERY, options);
  await openTab('Bills');
}

/** The WebView, and the PDF that it was given: a file on iOS, part of the page on Android. */
async function openPdf() {
  jest.spyOn(Asset, 'loadAsync').mockImplementation(loadScriptAssets);
  await press(/July 2024/);
  await press('View PDF');
  const view = await screen.findByLabelText(/^invoice-2024-07-.*\.pdf$/);
  const { uri, html } = view.props.source;
  const bytes =
    Platform.OS === 'ios'
      ? files.get(uri)
      : Buffer.from(/atob\('(JVBER[^']+)'/.exec(html)[1], 'base64');
  return { view, bytes };
}

const readablePdfs = () => [...files.values()].filter((bytes) => bytes.equals(pdf));

test('acceptance 4: tenant scoping, on Bills', async () => {
  await openBills();
  expect(await button(/July 2024/)).toHaveTextContent(/Due 19 Aug 2024.*£35\.00/);
  expect(screen.getAllByText('July 2024')).toHaveLength(1);

  await act(async () => openScreen('Bill', { billId: neighbours.id }));
  await screen.findByText('Not found');
  expect(screen.queryByText(/87\.50|Café/)).toBeNull();
});

test('acceptance 11: bill arithmetic', async () => {
  await openBills();
  await press(/July 2024/);
  expect(await screen.findByTestId('bill-total')).toHaveTextContent('£35.00');
  expect(screen.getByText('100 kWh × £0.25')).toBeOnTheScreen();
  expect(screen.getByText('1 month × £10.00')).toBeOnTheScreen();
  expect(screen.queryByText('Total mismatch')).toBeNull();
});

test('a neighbour’s bill or a draft is not shown, even if the server sends it', async () => {
  tamperWith('/bills', () => ({ items: [neighbours, { ...own, status: 'reviewed' }], next: null }));
  await openBills();
  await screen.findByText('No bills yet.');

  stopTampering();
  tamperWith(`/bills/${neighbours.id}`, () => july.colleague.get(`/bills/${neighbours.id}`));
  await act(async () => openScreen('Bill', { billId: neighbours.id }));
  await screen.findByText('Not found');
});

test.each([
  [35.01, 0],
  [35.02, 1],
])('a server total of %d against 35.00 gives %d Total mismatch', async (total, notices) => {
  tamperWith(`/bills/${own.id}`, async (real) => ({ ...(await real()), total }));
  await openBills();
  await press(/July 2024/);
  expect(await screen.findByTestId('bill-total')).toHaveTextContent('£35.00');
  expect(screen.queryAllByText('Total mismatch')).toHaveLength(notices);
});

test('a PDF opened once is kept sealed, opens offline, and is erased at sign-out', async () => {
  await openBills({ password: 'secret1' });
  expect((await openPdf()).bytes).toEqual(pdf);
  await press('Share or save');
  await waitFor(() => expect(shared).toMatchObject([{ mimeType: 'application/pdf', bytes: pdf }]));

  await cacheIsStored('"issuer"');
  setNetwork(false);
  await relaunch();
  await renderApp();
  expect(readablePdfs()).toEqual([]);
  await screen.findByLabelText('App password');
  await unlockWith('secret1');
  await act(async () => openScreen('Bills'));
  expect((await openPdf()).bytes).toEqual(pdf);

  await act(signOut);
  expect([...files.keys()].filter((uri) => uri.endsWith('.pdf'))).toEqual([]);
});

test('with Unlock setup skipped, no PDF is kept', async () => {
  await openBills();
  await openPdf();
  expect([...files.keys()].filter((uri) => uri.startsWith('file:///documents'))).toEqual([]);
});

test('where the viewer fails, or the disk is full, the screen says what to do', async () => {
  await openBills();
  fireEvent((await openPdf()).view, 'error');
  await screen.findByText('The PDF cannot be shown here.');

  fillDisk();
  await press('Share or save');
  await screen.findByText(/could not be shared/);
});
