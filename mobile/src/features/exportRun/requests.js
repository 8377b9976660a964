import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** As bytes, since decoding it would drop the byte order mark that spreadsheets go by. */
export const fetchRunCsv = async (runId) =>
  new Uint8Array(await api.get(endpoints.runCsv(runId), { responseType: 'arraybuffer' }));
