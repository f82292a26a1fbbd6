import { createServer } from 'node:http';

/** A server on this machine for the tests of one file. `reply` gives each answer; `null` hangs. */
export function loopbackServer() {
  const service = { url: '', requests: [], reply: () => null };
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, service.url);
    const query = Object.fromEntries(searchParams);
    service.requests.push({ path: pathname, query, headers: request.headers });
    const answer = service.reply(query);
    if (!answer) return;
    const { status = 200, body = '' } = answer;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    // A proxy set for this machine must not be asked for a loopback address.
    process.env.no_proxy = '127.0.0.1';
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    service.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    service.requests = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return Object.assign(service, {
    hangUp: () => server.closeAllConnections(),
    nextRequest: () => new Promise((resolve) => server.once('request', resolve)),
  });
}
