import { once } from 'node:events';
import express from 'express';
import { HOST } from '~/dev/addresses';

const servers = [];

afterAll(() => {
  for (const server of servers) server.close().closeAllConnections();
});

/** Serves `handlers` on a free loopback port until the test file ends, and returns the base URL. */
export async function startHttpServer(...handlers) {
  const server = express()
    .use(...handlers)
    .listen(0, HOST);
  servers.push(server);
  await once(server, 'listening');
  return `http://${HOST}:${server.address().port}`;
}
