import { byId } from '../http/schemas.js';

const pdfAnswer = {
  description: 'The invoice',
  content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
};

export function invoiceRoutes(app, platform, backOffice) {
  app.get(
    '/bills/:id/pdf',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A bill as a PDF. Before Publish it is marked as a draft; after, it never changes',
        params: byId,
        response: { 200: pdfAnswer },
      },
    },
    async ({ actor, params }, reply) => {
      const { filename, content } = await backOffice.billPdf({ ...actor, billId: params.id });
      return reply
        .type('application/pdf')
        .header('content-disposition', `inline; filename="${filename}"`)
        .send(content);
    },
  );
}
