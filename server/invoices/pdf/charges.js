import { setImmediate } from 'node:timers/promises';
import { lineQuantity, sectionsOf, stayCaveats, stayDates, stayReads } from '#rules/billWording';
import { formatMoney, formatPrice } from '#rules/formatNumbers';
import { chunksOf } from '../../support/collections.js';
import { heightOf } from './sheet.js';
import { COLOURS, FULL_WIDTH, PAGE, TYPE } from './style.js';
import { drawTotals } from './totals.js';
import { drawUsageChart } from './usageChart.js';

const DESCRIPTION = { x: PAGE.left, width: 215 };
const QUANTITY = { x: 268, width: 105, right: true };
const PRICE = { x: 378, width: 76, right: true };
const AMOUNT = { x: 459, width: 88, right: true };
const BESIDE_CHART = { x: PAGE.left, width: 312 };
const READS_IN_A_ROW = 4;
const READ_WIDTH = BESIDE_CHART.width / READS_IN_A_ROW;
const PADDING = 4;
// A heading is never the last thing on a page.
const ROOM_FOR_A_LINE = 56;

function drawTitle(sheet, title) {
  sheet.row([{ ...FULL_WIDTH, texts: [[title, TYPE.strong]] }]);
  sheet.skip(6);
}

function drawColumnTitles(sheet) {
  const titled = (column, title) => ({ ...column, texts: [[title, TYPE.label]] });
  sheet.row([
    titled(DESCRIPTION, 'Description'),
    titled(QUANTITY, 'Quantity'),
    titled(PRICE, 'Unit price'),
    titled(AMOUNT, 'Amount'),
  ]);
  sheet.skip(3);
  sheet.rule({ colour: COLOURS.secondary });
}

/** A figure that is too wide for its column is set smaller, since broken it would be misread. */
function figureCell(sheet, column, text) {
  const { width } = sheet.typesetter.set(text, TYPE.figure);
  const size = TYPE.figure.size * Math.min(1, (column.width - 1) / width);
  return { ...column, texts: [[text, { ...TYPE.figure, size }]] };
}

function drawLines(sheet, title, lines, currency) {
  drawColumnTitles(sheet);
  sheet.onNewPage = () => {
    drawTitle(sheet, `${title}, continued`);
    drawColumnTitles(sheet);
  };
  for (const line of lines) {
    const row = sheet.layOut([
      {
        ...DESCRIPTION,
        texts: [
          [line.description, TYPE.body],
          [line.note, TYPE.note],
        ],
      },
      figureCell(sheet, QUANTITY, lineQuantity(line)),
      figureCell(sheet, PRICE, formatPrice(line.unitPrice, currency)),
      figureCell(sheet, AMOUNT, formatMoney(line.amount, currency)),
    ]);
    sheet.keepTogether(row.height + 2 * PADDING);
    sheet.skip(PADDING);
    sheet.flow(row);
    sheet.skip(PADDING);
    sheet.rule();
  }
  sheet.onNewPage = null;
}

const readCell = ({ label, value }, column) => ({
  x: PAGE.left + column * READ_WIDTH,
  width: READ_WIDTH - 4,
  texts: [
    [label, TYPE.tiny],
    [value, TYPE.small],
  ],
});

function drawMeter(sheet, stay) {
  const beside = (texts) => [{ ...BESIDE_CHART, texts }];
  const caveats = stayCaveats(stay).map((caveat) => [caveat, TYPE.warning]);
  const rows = [
    beside([
      [stay.name, TYPE.strong],
      [`Meter ${stay.serial} • ${stay.siteName}, ${stay.place}`, TYPE.note],
      [stayDates(stay), TYPE.note],
    ]),
    ...Array.from(chunksOf(stayReads(stay), READS_IN_A_ROW), (reads) => reads.map(readCell)),
    ...(caveats.length > 0 ? [beside(caveats)] : []),
  ].map((cells) => sheet.layOut(cells));

  sheet.keepTogether(heightOf(rows, PADDING) + ROOM_FOR_A_LINE);
  // The rows beside the chart are always taller than it.
  if (stay.daily.some((value) => value !== null)) drawUsageChart(sheet, stay, sheet.y + 3);
  for (const row of rows) {
    sheet.flow(row);
    sheet.skip(PADDING);
  }
  sheet.skip(PADDING);
}

/** Each meter with its reads, chart and lines; then adjustments, tax and the total. */
export async function drawCharges(sheet, bill) {
  const { stays, others, taxes } = sectionsOf(bill);
  for (const { stay, lines } of stays) {
    sheet.skip(16);
    drawMeter(sheet, stay);
    if (lines.length > 0) drawLines(sheet, stay.name, lines, bill.currency);
    // A tenant may have hundreds of meters, and the server has other callers meanwhile.
    await setImmediate();
  }
  if (others.length > 0) {
    sheet.skip(16);
    sheet.keepTogether(20 + ROOM_FOR_A_LINE);
    drawTitle(sheet, 'Adjustments');
    drawLines(sheet, 'Adjustments', others, bill.currency);
  }
  sheet.skip(10);
  drawTotals(sheet, bill, taxes);
}
