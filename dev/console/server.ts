import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { waitForListener } from '@roamwell/api/core/startupError';
import { build } from 'esbuild';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import QRCode from 'qrcode';
import { WebSocketServer } from 'ws';
import { z } from 'zod';

import type { FleetCollar } from '../collar/fleet';
import { renderFarmTile } from '../demo-farm/tiles';
import type { DevSettings } from '../settings';
import type { FakePushGateway } from '../stand-ins/fakePushGateway';
import { CONSOLE_ACTIONS } from './actions';
import { buildSnapshot, type ConsoleSources, listFenceViews } from './snapshot';

const PAGE_DIRECTORY = fileURLToPath(new URL('page', import.meta.url));
const SVG_CONTENT_TYPE = 'image/svg+xml';
const MAX_TILE_ZOOM = 24;

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z.object({
  zoom: tileIndexSchema.max(MAX_TILE_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});
const actionParamsSchema = z.object({ name: z.enum(Object.keys(CONSOLE_ACTIONS)) });
// A JSON body needs a CORS preflight, so another site cannot run actions from the browser.
const actionBodySchema = z.object({ value: z.unknown().optional() });

async function registerPage(app: FastifyInstance): Promise<void> {
  const html = await readFile(`${PAGE_DIRECTORY}/index.html`, 'utf8');
  app.get('/', (_request, reply) => reply.type('text/html').send(html));
  const { outputFiles } = await build({
    absWorkingDir: PAGE_DIRECTORY,
    entryPoints: ['main.ts', 'styles.css'],
    outdir: 'dist',
    bundle: true,
    write: false,
    format: 'esm',
    loader: { '.png': 'dataurl' },
  });
  for (const { path, text } of outputFiles) {
    const contentType = path.endsWith('.css') ? 'text/css' : 'text/javascript';
    app.get(`/${basename(path)}`, (_request, reply) => reply.type(contentType).send(text));
  }
}

function registerRoutes(app: FastifyInstance, sources: ConsoleSources): void {
  function getCollar({ params }: FastifyRequest): FleetCollar {
    const { id } = params as { id: string };
    const collar = sources.fleet.listCollars().find((candidate) => candidate.id === id);
    if (collar) return collar;
    throw Object.assign(new Error(`No simulated collar has id ${id}`), { statusCode: 404 });
  }

  app.get('/state', () => buildSnapshot(sources));
  app.get('/collars/:id/fences', (request) => listFenceViews(getCollar(request).simulator));
  app.get('/collars/:id/qr.svg', async (request, reply) => {
    const svg = await QRCode.toString(getCollar(request).qrPayload, { type: 'svg' });
    return reply.type(SVG_CONTENT_TYPE).send(svg);
  });
  app.post('/collars/:id/actions/:name', (request, reply) => {
    const action = CONSOLE_ACTIONS[actionParamsSchema.parse(request.params).name];
    action.run(getCollar(request).simulator, actionBodySchema.parse(request.body).value);
    return reply.code(204).send();
  });
  app.get('/tiles/:zoom/:x/:y.svg', (request, reply) => {
    const { zoom, x, y } = tileParamsSchema.parse(request.params);
    return reply
      .type(SVG_CONTENT_TYPE)
      .header('cache-control', 'max-age=3600')
      .send(renderFarmTile(zoom, x, y));
  });
}

function registerPushRelay(app: FastifyInstance, pushGateway: FakePushGateway): void {
  const socketServer = new WebSocketServer({ noServer: true, path: '/push' });
  app.server.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      const token = new URLSearchParams(request.url?.split('?')[1]).get('token') ?? '';
      const unregisterDevice = pushGateway.registerDevice(token, (alert) =>
        socket.send(JSON.stringify(alert)),
      );
      socket.on('close', unregisterDevice).on('error', unregisterDevice);
    });
  });
  app.addHook('preClose', async () => socketServer.clients.forEach((socket) => socket.terminate()));
}

/** Serves the console page and its routes, the demo map tiles, and the dev app's push socket. */
export async function startConsole(
  sources: ConsoleSources,
  { host, consolePort }: DevSettings,
): Promise<{ port: number; close: () => Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  app.setErrorHandler((error, _request, reply) =>
    error instanceof z.ZodError
      ? reply.code(422).send({ message: z.prettifyError(error) })
      : reply.send(error),
  );
  await registerPage(app);
  registerRoutes(app, sources);
  registerPushRelay(app, sources.pushGateway);
  await waitForListener(app.listen({ host, port: consolePort }), 'CONSOLE_PORT', consolePort);
  return { port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
