/** Waits for `work`, or for `ms` if that is sooner. The work itself carries on. */
export async function waitAtMost(ms, work) {
  let timer;
  const patience = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  await Promise.race([work, patience]).finally(() => clearTimeout(timer));
}
