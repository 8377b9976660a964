import { invalid } from '../support/errors.js';

/** The organisation that `ref` names, or with no `ref` all of them: never none. */
export function chooseOrganisations(all, ref, holder) {
  if (all.length === 0) throw invalid(`${holder} holds no organisation.`);
  const chosen = all.filter((organisation) => !ref || organisation.ref === ref);
  if (chosen.length > 0) return chosen;
  const refs = all.map((organisation) => organisation.ref).join(', ');
  throw invalid(`${holder} holds no organisation called "${ref}", only: ${refs}.`);
}
