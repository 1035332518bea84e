import {
  type IncomingMessage,
  type ServerResponse,
  createServer,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

import {createOsmService} from '@/osm/createOsmService';

import {FakeClock} from '../fakes/FakeClock';

type Answer = (response: ServerResponse) => void;

const closers: (() => void)[] = [];
afterEach(() => closers.splice(0).forEach(close => close()));

export const json =
  (body: unknown): Answer =>
  response =>
    response
      .writeHead(200, {'Content-Type': 'application/json'})
      .end(JSON.stringify(body));

export const html =
  (status: number, headers = {}): Answer =>
  response =>
    response
      .writeHead(status, {'Content-Type': 'text/html', ...headers})
      .end('<html><body>Sorry</body></html>');

/** The real AddressService, aimed at a server on this machine that gives one answer. */
export async function serviceAnswering(answer: Answer) {
  const clock = new FakeClock();
  const requests: (Pick<IncomingMessage, 'url' | 'method' | 'headers'> & {
    body: string;
    at: number;
  })[] = [];
  const server = createServer(async (request, response) => {
    const {url, method, headers} = request;
    requests.push({
      url,
      method,
      headers,
      body: await text(request),
      at: clock.now(),
    });
    answer(response);
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  closers.push(() => server.close().closeAllConnections());

  const call = {
    server: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    signal: new AbortController().signal,
  };
  return {
    service: createOsmService({clock, appVersion: '1.2.3'}),
    call,
    clock,
    requests,
  };
}
