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
const PORTS_PER_NODE = 5;

type Replacements = Record<string, string>;
type SharedConfig = {
  binDirectory: string;
  env: Record<string, string>;
  configNames: string[];
  replacements: Replacements;
};
export type ClusterOptions = {
  nodeCount?: 1 | 3;
  /** Replaces text in the example files. */
  configReplacements?: Replacements;
};

async function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
  return true;
}

async function adaptExampleConfig(name: string, outputDirectory: string, values: Replacements) {
  const exampleConfig = await readFile(join(INFRA_DIRECTORY, `${name}.example.conf`), 'utf8');
  const config = Object.entries(values).reduce(
    (text, [example, value]) => text.replaceAll(example, value),
    exampleConfig.replace(/rabbit@(\S+)/g, '$1@localhost'),
  );
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, `${name}.conf`), config);
}

async function createNode(
  name: string,
  [amqpPort, mqttPort, webMqttPort, managementPort, distributionPort]: number[],
  cluster: SharedConfig,
) {
  const directory = join(cluster.env.HOME, name);
  for (const configName of cluster.configNames) {
    await adaptExampleConfig(configName, join(directory, 'conf.d'), {
      'ssl.port = 15671': `ssl.port = ${managementPort}`,
      'tcp.port = 15675': `tcp.port = ${webMqttPort}`,
      '10.0.0.10:5671': `127.0.0.1:${amqpPort}`,
      '0.0.0.0:8883': `127.0.0.1:${mqttPort}`,
      '10.0.0.10': '127.0.0.1',
      ...cluster.replacements,
    });
  }
  const env = {
    ...cluster.env,
    RABBITMQ_NODENAME: `${name}@localhost`,
    RABBITMQ_DIST_PORT: String(distributionPort),
    RABBITMQ_SERVER_ADDITIONAL_ERL_ARGS: '-kernel inet_dist_use_interface {127,0,0,1}',
    RABBITMQ_CONFIG_FILE: join(INFRA_DIRECTORY, 'rabbitmq.conf'),
    RABBITMQ_ENABLED_PLUGINS_FILE: join(INFRA_DIRECTORY, 'enabled_plugins'),
    RABBITMQ_CONFIG_FILES: join(directory, 'conf.d'),
    // These two files do not exist, which keeps a system-wide configuration out.
    RABBITMQ_CONF_ENV_FILE: join(directory, 'rabbitmq-env.conf'),
    RABBITMQ_ADVANCED_CONFIG_FILE: join(directory, 'advanced.config'),
    RABBITMQ_MNESIA_BASE: join(directory, 'data'),
    RABBITMQ_PID_FILE: join(directory, 'pid'),
    RABBITMQ_LOG_BASE: directory,
    RABBITMQ_LOGS: '-',
  };
  const command = join(cluster.binDirectory, 'rabbitmq-server');
  const child = createChildProcess([command], env, () => isListening(amqpPort));
  return {
    ...child,
    amqpUrl: `amqps://roamwell:${cluster.env.ROAMWELL_RABBITMQ_PASSWORD}@127.0.0.1:${amqpPort}`,
    mqttUrl: `mqtts://127.0.0.1:${mqttPort}`,
    webMqttUrl: `http://127.0.0.1:${webMqttPort}`,
    managementUrl: `https://127.0.0.1:${managementPort}`,
    /** `child` is a shell script, so the signal goes to the Erlang VM that it started. */
    async kill() {
      process.kill(Number(await readFile(env.RABBITMQ_PID_FILE, 'utf8')), 'SIGKILL');
      await child.stop();
    },
  };
}

/** Starts private nodes from infra/rabbitmq, on free loopback ports in a temporary directory. */
export async function startRabbitmqCluster(
  authBackendPort: number,
  { nodeCount = 1, configReplacements }: ClusterOptions,
) {
  const binDirectory = process.env.RABBITMQ_BIN_DIRECTORY;
  if (!binDirectory) {
    throw new Error('Set RABBITMQ_BIN_DIRECTORY to the directory of rabbitmq-server 4.2');
  }
  const directory = await mkdtemp(join(tmpdir(), 'roamwell-rabbitmq-'));
  const [epmdPort, ...ports] = await findFreePorts(1 + nodeCount * PORTS_PER_NODE);
  const { ca, certFile } = await createCertificate(directory);
  await writeFile(join(directory, '.erlang.cookie'), randomUUID(), { mode: 0o400 });
  const env = {
    PATH: `${binDirectory}${delimiter}${process.env.PATH}`,
    HOME: directory,
    LANG: 'C.UTF-8',
    ERL_EPMD_ADDRESS: '127.0.0.1',
    ERL_EPMD_PORT: String(epmdPort),
    ROAMWELL_RABBITMQ_PASSWORD: randomUUID(),
  };
  const cluster = {
    binDirectory,
    env,
    configNames: nodeCount === 1 ? ['site'] : ['site', 'cluster'],
    replacements: {
      'roamwell-internal:9464': `127.0.0.1:${authBackendPort}`,
      '/etc/roamwell/tls': directory,
      ...configReplacements,
    },
  };
  const nodes = await Promise.all(
    Array.from({ length: nodeCount }, (_, index) =>
      createNode(`rabbitmq-${index + 1}`, ports.splice(0, PORTS_PER_NODE), cluster),
    ),
  );
  // Erlang would otherwise start a port mapper daemon that outlives the nodes.
  const portMapper = createChildProcess(['epmd'], env, () => isListening(epmdPort));

  async function closeCluster() {
    await Promise.all(nodes.map((node) => node.stop()));
    await portMapper.stop();
    await rm(directory, { recursive: true });
  }

  try {
    await portMapper.start();
    await Promise.all(nodes.map((node) => node.start()));
  } catch (error) {
    await closeCluster();
    throw error;
  }
  return { nodes, ca, certFile, close: closeCluster };
}
