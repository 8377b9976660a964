import { formatDay } from '#rules/formatDates';
import { formatQuantity } from '#rules/formatNumbers';
import { COLOURS, PAGE, TYPE } from './style.js';

const WIDTH = 170;
const LEFT = PAGE.right - WIDTH;
const LABEL = 11;
const PLOT = 30;
const WIDEST_BAR = 12;

/** A bar a day at the right margin. An estimated day is hollow, and an unknown one is a dot. */
export function drawUsageChart(sheet, { daily, estimatedDays, firstDay, lastDay, unit }, top) {
  const { doc } = sheet;
  const label = (text, y, right) =>
    sheet.place(sheet.layOut([{ x: LEFT, width: WIDTH, right, texts: [[text, TYPE.tiny]] }]), y);
  const highest = Math.max(0, ...daily);
  const base = top + LABEL + PLOT;
  const step = WIDTH / daily.length;
  const width = Math.min(step * 0.7, WIDEST_BAR);

  daily.forEach((value, day) => {
    const middle = LEFT + (day + 0.5) * step;
    if (value === null) {
      doc.circle(middle, base - 2, 0.6).fill(COLOURS.secondary);
    } else if (value > 0) {
      const height = (value / highest) * (PLOT - 2);
      doc.rect(middle - width / 2, base - height, width, height);
      if (estimatedDays.includes(day)) doc.lineWidth(0.5).stroke(COLOURS.warning);
      else doc.fill(COLOURS.bar);
    }
  });
  doc.moveTo(LEFT, base).lineTo(PAGE.right, base).lineWidth(0.5).stroke(COLOURS.border);

  label(estimatedDays.length > 0 ? 'By day; hollow is estimated' : 'By day', top);
  label(`Most ${formatQuantity(highest, unit)}`, top, true);
  label(formatDay(firstDay), base + 1);
  if (lastDay !== firstDay) label(formatDay(lastDay), base + 1, true);
}
