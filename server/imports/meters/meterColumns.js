import { headingKey } from '../table/readTable.js';

const HEAD_ROWS = 60;

// Each column, and the other headings that people give it.
const HEADINGS = {
  serial: 'meter meterserial serialnumber serialno meternumber meterserialnumber meterid',
  name: 'metername',
  site: 'siteref sitename',
  building: 'buildingname',
  floor: 'floorname level',
  kind: 'metertype type utility',
  unit: 'units',
  direction: '',
  multiplier: 'ctratio',
  wrapsAt: '',
  parent: 'parentserial parentmeter',
  gateway: '',
  x: '',
  y: '',
  tenant: 'tenantref tenantid',
  tenantName: '',
  email: 'tenantemail emailaddress',
  address: 'tenantaddress',
  taxId: 'tenanttaxid vatnumber',
  tariff: 'tariffref',
  from: 'start startdate fromdate movein moveindate',
  to: 'end enddate todate until moveout moveoutdate',
};

const columnsByHeading = new Map(
  Object.entries(HEADINGS).flatMap(([column, others]) =>
    [column.toLowerCase(), ...others.split(' ').filter(Boolean)].map((key) => [key, column]),
  ),
);

/** One letter added, lost or changed, or two swapped. */
function isSlipOf(typed, word) {
  const shortest = Math.min(typed.length, word.length);
  let [head, tail] = [0, 0];
  while (head < shortest && typed[head] === word[head]) head += 1;
  while (head + tail < shortest && typed.at(-1 - tail) === word.at(-1 - tail)) tail += 1;
  const differing = Math.max(typed.length, word.length) - head - tail;
  return (
    differing <= 1 || (differing === 2 && [...typed].sort().join() === [...word].sort().join())
  );
}

/** An ignored "multipler" would make every bill wrong, so a near miss is refused. */
function refuseSlip(table, header, heading) {
  const meant = Object.keys(HEADINGS).find(
    (column) => column.length > 5 && isSlipOf(headingKey(heading), column.toLowerCase()),
  );
  if (meant) throw table.refuse(header, `the column "${heading}" should be headed "${meant}".`);
}

function headerOf(table) {
  const known = ({ cells }) => cells.map((text) => columnsByHeading.get(headingKey(text)));
  const score = (row) => known(row).filter(Boolean).length;
  const [header] = table.rows
    .slice(0, HEAD_ROWS)
    .filter((row) => known(row).includes('serial'))
    .sort((a, b) => score(b) - score(a));
  if (header) return header;
  const columns = Object.keys(HEADINGS).join(', ');
  throw table.refuse(null, `no column is headed "serial". The columns can be: ${columns}.`);
}

/** The `header` row, each known column's index by its name, and the headings that are `ignored`. */
export function findMeterColumns(table) {
  const header = headerOf(table);
  const indexes = new Map();
  const ignored = [];
  for (const [index, heading] of header.cells.entries()) {
    const column = columnsByHeading.get(headingKey(heading));
    if (indexes.has(column)) {
      const other = header.cells[indexes.get(column)];
      throw table.refuse(header, `"${other}" and "${heading}" both mean ${column}. Rename one.`);
    }
    if (column) {
      indexes.set(column, index);
    } else if (heading) {
      refuseSlip(table, header, heading);
      ignored.push(heading);
    }
  }
  return { header, indexes, ignored };
}
