import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCertificate } from '../../support/certificates';
import { createChildProcess, findFreePorts } from '../../support/serverProcess';

const INFRA_DIRECTORY = fileURLToPath(new URL('../../../infra/rabbitmq', import.meta.url));

async function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
  return true;
}

/** Starts a private node from infra/rabbitmq, on free loopback ports in a temporary directory. */
export async function startRabbitmqNode(authBackendPort: number) {
  const binDirectory = process.env.RABBITMQ_BIN_DIRECTORY;
  if (!binDirectory) {
    throw new Error('Set RABBITMQ_BIN_DIRECTORY to the directory of rabbitmq-server 4.2');
  }
  const directory = await mkdtemp(join(tmpdir(), 'roamwell-rabbitmq-'));
  const [amqpPort, mqttPort, webMqttPort, managementPort, epmdPort, distributionPort] =
    await findFreePorts(6);
  const { ca } = await createCertificate(directory);
  const password = randomUUID();

  const replacements = {
    'roamwell-internal:9464': `127.0.0.1:${authBackendPort}`,
    '/etc/roamwell/tls': directory,
    '0.0.0.0:8883': `127.0.0.1:${mqttPort}`,
    '10.0.0.10': '127.0.0.1',
    ':5672': `:${amqpPort}`,
    15672: managementPort,
    15675: webMqttPort,
  };
  const exampleConfig = await readFile(join(INFRA_DIRECTORY, 'site.example.conf'), 'utf8');
  const pattern = new RegExp(Object.keys(replacements).join('|'), 'g');
  await mkdir(join(directory, 'conf.d'));
  await writeFile(
    join(directory, 'conf.d/site.conf'),
    exampleConfig.replace(pattern, (match) => replacements[match]),
  );

  const env = {
    PATH: `${binDirectory}${delimiter}${process.env.PATH}`,
    HOME: directory,
    LANG: 'C.UTF-8',
    ERL_EPMD_ADDRESS: '127.0.0.1',
    ERL_EPMD_PORT: String(epmdPort),
    RABBITMQ_NODENAME: 'roamwell-test@localhost',
    RABBITMQ_DIST_PORT: String(distributionPort),
    RABBITMQ_SERVER_ADDITIONAL_ERL_ARGS: '-kernel inet_dist_use_interface {127,0,0,1}',
    RABBITMQ_CONFIG_FILE: join(INFRA_DIRECTORY, 'rabbitmq.conf'),
    RABBITMQ_ENABLED_PLUGINS_FILE: join(INFRA_DIRECTORY, 'enabled_plugins'),
    RABBITMQ_CONFIG_FILES: join(directory, 'conf.d'),
    // These two files do not exist, which keeps a system-wide configuration out.
    RABBITMQ_CONF_ENV_FILE: join(directory, 'rabbitmq-env.conf'),
    RABBITMQ_ADVANCED_CONFIG_FILE: join(directory, 'advanced.config'),
    RABBITMQ_MNESIA_BASE: join(directory, 'data'),
    RABBITMQ_LOG_BASE: directory,
    RABBITMQ_LOGS: '-',
    ROAMWELL_RABBITMQ_PASSWORD: password,
  };
  // Erlang would otherwise start a port mapper daemon that outlives the node.
  const portMapper = createChildProcess(['epmd'], env, () => isListening(epmdPort));
  const node = createChildProcess([join(binDirectory, 'rabbitmq-server')], env, () =>
    isListening(amqpPort),
  );
  const managementUrl = `http://127.0.0.1:${managementPort}`;

  async function closeNode() {
    await node.stop();
    await portMapper.stop();
    await rm(directory, { recursive: true });
  }

  try {
    await portMapper.start();
    await node.start();
  } catch (error) {
    await closeNode();
    throw error;
  }
  return {
    ...node,
    amqpUrl: `amqp://roamwell:${password}@127.0.0.1:${amqpPort}`,
    mqttUrl: `mqtts://127.0.0.1:${mqttPort}`,
    webMqttUrl: `http://127.0.0.1:${webMqttPort}`,
    managementUrl,
    ca,
    close: closeNode,
  };
}
