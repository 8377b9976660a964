// Below the 90 seconds after which systemd kills a service.
const PATIENCE_MS = 30_000;

/**
 * Makes `app.close()` wait only for the requests in hand. Left alone, it also waits for every
 * connection that a browser has opened ahead of need, or that a client keeps after its answer.
 */
export function stopPromptly(app) {
  const dropConnections = () => app.server.closeAllConnections();
  let inHand = 0;
  let isClosing = false;

  function finished() {
    inHand -= 1;
    if (isClosing && inHand === 0) dropConnections();
  }

  app.server.on('request', (request, response) => {
    inHand += 1;
    response.on('close', finished);
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(dropConnections, inHand === 0 ? 0 : PATIENCE_MS).unref();
  });
}
