import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import fc from 'fast-check';
import * as fontkit from 'fontkit';
import { billingSite, energy, meter, ok, stay } from '../billing/testing/billingSite.js';
import { testApi } from '../testing/testApi.js';
import { billPdf } from './billPdf.js';
import { loadFontsFor } from './pdf/fonts.js';
import { PLAIN } from './pdf/shaping.js';
import { Typesetter } from './pdf/typesetter.js';

// Poppler is a reader that shares no code with the writer.
const readable = { skip: spawnSync('pdftotext', ['-v']).error && 'pdftotext is not installed' };

function pagesOf(pdf) {
  const { stdout, stderr } = spawnSync('pdftotext', ['-layout', '-', '-'], { input: pdf });
  assert.equal(String(stderr), '');
  return String(stdout)
    .replace(/[ \u00a0]+/g, ' ')
    .split('\f')
    .slice(0, -1);
}

function assertPrints(text, expected) {
  for (const part of expected) assert.ok(text.includes(part), `"${part}" is not in:\n${text}`);
}

const pdfOf = async (caller, bill) => ok(await caller.get(`/bills/${bill.id}/pdf`));

const storedFor = ({ platform }, bill) =>
  platform.db.selectFrom('billPdfs').selectAll().where('billId', '=', bill.id).execute();

test('an invoice has both parties, dates, reads, lines, tax and how to pay', readable, async () => {
  const site = await billingSite({
    organisation: {
      address: '1 Quay Street\nPortside',
      taxId: 'GB111',
      contact: 'accounts@harbour.example',
      howToPay: 'Transfer to account 0000',
    },
    charges: [energy(0.02925), { type: 'fixed', name: 'Berth', price: 109.41, per: 'month' }],
    taxRate: 0.19,
    meters: [meter('E-1', [stay('ann', '2024-07-01')], { multiplier: 10 })],
  });
  await site.change({ tenants: [{ ref: 'ann', address: 'Berth 4', taxId: 'GB222' }] });
  await site.registers('E-1', '2024-07-01T00:00Z', [500, 600], 31 * 86_400_000);
  const bill = await site.billOf(await site.close('2024-07'));

  const { headers, body } = await (await site.org.tenant('ann')).get(`/bills/${bill.id}/pdf`);
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(
    headers['content-disposition'],
    `inline; filename="invoice-2024-07-${bill.number}.pdf"`,
  );
  const [page, ...more] = pagesOf(body);
  assert.deepEqual(more, []);
  assertPrints(page, [
    'Harbour Estates',
    '1 Quay Street',
    'GB111',
    'Tenant ann',
    'Berth 4',
    'GB222',
  ]);
  assertPrints(page, [
    bill.number,
    'July 2024',
    '15 Aug 2024',
    '29 Aug 2024',
    '1 Jul – 31 Jul 2024',
  ]);
  assertPrints(page, ['Opening read Closing read Multiplier Used', '500 600', '10 1,000 kWh']);
  assertPrints(page, ['Electricity 1,000 kWh £0.02925 £29.25', 'Berth 1 month £109.41 £109.41']);
  assertPrints(page, [
    'Tax 19% of £138.66 £26.35',
    'Total (GBP) £165.01',
    'is estimated',
    'By day',
  ]);
  assertPrints(page, ['Transfer to account 0000', 'accounts@harbour.example']);
  assert.doesNotMatch(page, /draft/i);
});

test('a long price stays whole, and a line says its tax where rates differ', readable, async () => {
  const site = await billingSite({ charges: [energy(0.0002941667)], taxRate: 0.05 });
  await site.daily('E-1', '2024-07-01', [90]);
  const run = await site.draft('2024-07');
  const bill = await site.billOf(run);
  const credit = { kind: 'credit', amount: 5, reason: 'Power cut' };
  ok(await site.call(run, `bills/${bill.id}/entries`, credit));
  const [page] = pagesOf(await pdfOf(site.operator, bill));
  assert.match(page, /90 kWh £0.0002941667 £0.03\s+Taxed at 5%/);
  assert.match(page, /Power cut 1 -£5.00 -£5.00\s+Not taxed/);
});

test(
  'a long draft loses no line, and each of its pages is numbered and marked',
  readable,
  async () => {
    const tiers = Array.from({ length: 12 }, (_, tier) => ({ upTo: tier + 1, price: 1 + tier }));
    const charges = ['A', 'B', 'C', 'D'].map((name) => ({
      type: 'tiered',
      name,
      tiers: [...tiers, { price: 0.5 }],
    }));
    const meters = ['E-1', 'E-2', 'E-3'].map((serial) => meter(serial, [stay('ann')]));
    const site = await billingSite({ charges, meters });
    for (const { serial } of meters) await site.daily(serial, '2024-07-01', Array(31).fill(10));
    const bill = await site.billOf(await site.draft('2024-07'));

    const pages = pagesOf(await pdfOf(site.operator, bill));
    assert.ok(pages.length > 3);
    pages.forEach((page, index) =>
      assertPrints(page, ['Draft • July 2024', `Page ${index + 1} of ${pages.length}`]),
    );
    assertPrints(pages[0], ['Draft invoice', 'not a request for payment']);
    assertPrints(pages[1], ['E-1, continued', 'Description']);
    assert.equal(pages.join('').match(/kWh\s+£/g).length, bill.lines.length);
    assert.deepEqual(await storedFor(site, bill), []);
  },
);

test(
  'names print as text in their own script, or as a mark that is explained',
  readable,
  async () => {
    const site = await billingSite();
    const names = [
      '上海港口',
      '株式会社さくら',
      '한국상사',
      'חברת',
      'บริษัท',
      'Ωμέγα Жук',
      '<b>=1+1</b> ->',
    ];
    await site.change({ tenants: [{ ref: 'ann', address: names.join('\n') }] });
    const run = await site.draft('2024-07');
    const [page] = pagesOf(await pdfOf(site.operator, await site.billOf(run)));
    assertPrints(page, names);
    assert.doesNotMatch(page, /□/);

    await site.change({ tenants: [{ ref: 'ann', address: 'ሰላም Ltd' }] });
    const bill = await site.billOf(ok(await site.call(run, 'recalculate')));
    assertPrints(pagesOf(await pdfOf(site.operator, bill))[0], ['□□□ Ltd', '□ stands for']);
  },
);

test('right-to-left text keeps its numbers and brackets the right way round', async () => {
  const name = 'شركة (24) Ltd';
  const { runs } = new Typesetter(await loadFontsFor(name)).set(name, { size: 10 });
  const leftToRight = runs.map(({ text, features }) =>
    features.rightToLeft ? [...text].reverse().join('') : text,
  );
  assert.equal(leftToRight.join(''), `Ltd (24) ${[...'شركة'].reverse().join('')}`);
});

test('plain text shaped in pairs is what shaping it whole gives', async () => {
  const characters = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code));
  const unit = fc.oneof(
    fc.constantFrom(...characters.filter((each) => PLAIN.test(each))),
    fc.constantFrom(...'fi AVTo.,147:/x-'),
  );
  const font = (await loadFontsFor(''))(' ').regular;
  const untouched = fontkit.create(Buffer.from(font.stream.buffer));
  const placed = ({ glyphs, positions }) => glyphs.map(({ id }, at) => ({ id, ...positions[at] }));
  const agrees = (text, figures) => {
    const whole = untouched.layout(text, { calt: false, tnum: figures });
    assert.deepEqual(placed(font.shaped(text, { figures })), placed(whole));
  };
  fc.assert(fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), fc.boolean(), agrees), {
    seed: 4,
    numRuns: 200,
  });
});

test('any text wraps within its column, with no empty glyph', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aW 1(\n\t\u202e\u200d\u0301\ud800港שلبำ्🚤'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 40, size: 'max' }), async (text) => {
      const lines = new Typesetter(await loadFontsFor(text)).wrap(text, { size: 10 }, 80);
      for (const { width, runs } of lines) {
        assert.ok(width <= 84, `${width} points wide`);
        const glyphs = runs.flatMap((run) => run.font.shaped(run.text, run.features).glyphs);
        assert.ok(glyphs.every((glyph) => glyph.id !== 0));
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('a published PDF is made on first use, and then never changes', async (t) => {
  const site = await billingSite({ api: await testApi(t) });
  const { db } = site.platform;
  await site.daily('E-1', '2024-07-01', Array(31).fill(10));
  const bill = await site.billOf(await site.close('2024-07'));
  assert.deepEqual(await storedFor(site, bill), []);

  const tenant = await site.org.tenant('ann');
  const [first, twin] = await Promise.all([pdfOf(tenant, bill), pdfOf(site.operator, bill)]);
  assert.deepEqual(twin, first);

  await site.change({
    organisation: { name: 'Renamed Estates' },
    tenants: [{ ref: 'ann', name: 'Renamed tenant' }],
    meters: [{ serial: 'E-1', multiplier: 3 }],
  });
  await site.daily('E-1', '2024-07-01', [99]);
  ok(await site.call({ id: bill.runId }, 'send'));
  site.platform.clock.set('2025-03-01T00:00Z');
  assert.deepEqual(await pdfOf(tenant, bill), first);

  // The same bytes, had the first use come only now.
  await db.deleteFrom('billPdfs').execute();
  assert.deepEqual(await pdfOf(tenant, bill), first);

  // What an earlier release stored is served, however this one would draw it.
  const content = Buffer.from('%PDF of an earlier release');
  await db.updateTable('billPdfs').set({ content }).execute();
  const mailed = await billPdf(site.platform, { orgId: site.org.orgId, billId: bill.id });
  assert.deepEqual(mailed.content, content);
});

test('a tenant gets only the PDF of their own published bill', async () => {
  const site = await billingSite();
  const [ann, bob] = [await site.org.tenant('ann'), await site.org.tenant('bob')];
  const stranger = (await billingSite()).operator;
  const run = await site.draft('2024-07');
  const { pdfUrl } = await site.billOf(run);
  const statuses = () =>
    Promise.all(
      [ann, bob, stranger, site.api.nobody].map(
        async (caller) => (await caller.get(pdfUrl.replace('/api', ''))).status,
      ),
    );

  assert.deepEqual(await statuses(), [404, 404, 404, 401]);
  ok(await site.tryApprove(run));
  assert.deepEqual(await statuses(), [404, 404, 404, 401]);
  ok(await site.call(run, 'publish'));
  assert.deepEqual(await statuses(), [200, 404, 404, 401]);
});
