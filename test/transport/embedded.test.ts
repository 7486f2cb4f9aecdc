import { afterAll } from 'vitest';

import { startTestServer } from '../support/testServer';
import { defineTransportSuite } from './transportSuite';

const server = await startTestServer();
afterAll(() => server.close());

await defineTransportSuite(server, server);
