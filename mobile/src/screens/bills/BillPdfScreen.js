import { useEffect } from 'react';
import { useBillPdf } from '../../features/billPdf/queries';
import { useBill } from '../../features/bills/queries';
import { useShareFile } from '../../shared/files/useShareFile';
import { loadRenderer } from '../../shared/pdf/loadRenderer';
import { PdfViewer } from '../../shared/pdf/PdfViewer';
import { Button, QueryScreen } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';
import { ScreenFrame } from '../../shared/ui/ScreenFrame';

const LOADING = 'Opening the PDF…';

function PdfOf({ bill }) {
  const pdf = useBillPdf(bill);
  const share = useShareFile(() => pdf.data);
  if (!pdf.data) return <QueryScreen query={pdf} loading={LOADING} />;
  return (
    <ScreenFrame
      title={bill.number ?? 'Draft invoice'}
      query={pdf}
      footer={<Button icon="share-outline" label="Share or save" {...share} />}
    >
      <PdfViewer file={pdf.data} />
    </ScreenFrame>
  );
}

export function BillPdfScreen({ route }) {
  const bill = useBill(route.params.billId);
  // While the PDF is on its way. The viewer shows a failure.
  useEffect(() => void loadRenderer().catch(() => {}), []);
  if (!hasDataToShow(bill)) return <QueryScreen query={bill} loading={LOADING} />;
  return <PdfOf bill={bill.data} />;
}
