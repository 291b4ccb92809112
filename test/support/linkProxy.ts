import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import noop from 'lodash/noop';
import { HOST, PORTS } from '~/dev/addresses';

/**
 * A loopback TCP proxy to the Firestore emulator. Modes: `pass`; `stall` buffers both directions
 * until `pass`; `dropResponses` forwards requests only; `cut` closes and refuses connections.
 */
export async function startLinkProxy({ onResponseData = noop } = {}) {
  const sockets = new Set();
  const stalledWrites = [];
  let mode = 'pass';
  let trigger;

  function setMode(nextMode) {
    // A connection that has lost bytes cannot continue.
    if (nextMode === 'cut' || mode === 'dropResponses') sockets.forEach(socket => socket.destroy());
    mode = nextMode;
    if (mode !== 'stall') stalledWrites.splice(0).forEach(([socket, data]) => socket.write(data));
  }

  function forwardData(source, destination, isResponse) {
    sockets.add(source.setNoDelay());
    source.on('error', noop).on('close', () => destination.destroy());
    source.on('data', data => {
      if (isResponse) onResponseData(data);
      if (trigger && data.includes(trigger.text)) {
        setMode(trigger.mode);
        trigger = undefined;
      }
      if (mode === 'stall') stalledWrites.push([destination, data]);
      else if (mode === 'pass' || (mode === 'dropResponses' && !isResponse))
        destination.write(data);
    });
  }

  const server = createServer(client => {
    if (mode === 'cut') return client.destroy();
    const upstream = connect(PORTS.firestore, HOST);
    forwardData(client, upstream, false);
    forwardData(upstream, client, true);
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    port: server.address().port,
    setMode,
    /** Switches mode just before forwarding the first chunk that contains `text`. */
    setModeOnText(text, nextMode) {
      trigger = { text, mode: nextMode };
    },
    close() {
      setMode('cut');
      server.close();
    },
  };
}
