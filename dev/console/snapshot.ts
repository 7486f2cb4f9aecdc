import type { Database } from '@roamwell/api/db/database';
import type { FenceType, Polygon } from '@roamwell/contracts/fences';
import { getActiveFences } from '@roamwell/domain/zones';

import type { CollarFleet } from '../collar/fleet';
import type { CollarSimulator, SimulatorState } from '../collar/simulator';
import type { FakePushGateway, RecordedPush } from '../stand-ins/fakePushGateway';
import type { CapturedMail, SmtpSink } from '../stand-ins/smtpSink';
import { CONSOLE_ACTIONS, type ConsoleAction } from './actions';

export type ConsoleSources = {
  db: Database;
  fleet: CollarFleet;
  pushGateway: FakePushGateway;
  smtpSink: SmtpSink;
};

export type ActionView = Pick<ConsoleAction, 'group' | 'label' | 'control'> & {
  name: string;
  value?: boolean | number;
};

export type CollarView = Omit<SimulatorState, 'config'> & {
  id: string;
  serial: string;
  dogName: string;
  configVersion: number;
  actions: ActionView[];
};

export type FenceView = { type: FenceType; polygon: Polygon };

export type ConsoleSnapshot = {
  collars: CollarView[];
  unclaimedCollars: { id: string; serial: string }[];
  pushes: (RecordedPush & { to: string })[];
  mail: CapturedMail[];
};

function listActionViews(state: SimulatorState): ActionView[] {
  return Object.entries(CONSOLE_ACTIONS).map(([name, { getValue, run, ...fields }]) => ({
    ...fields,
    name,
    value: getValue?.(state),
  }));
}

/** The fences that the collar enforces, which can differ from the server's. */
export function listFenceViews(simulator: CollarSimulator): FenceView[] {
  const activeFences = getActiveFences(simulator.getState().config.fences);
  return activeFences.map(({ type, polygon }) => ({ type, polygon }));
}

export async function buildSnapshot({
  db,
  fleet,
  pushGateway,
  smtpSink,
}: ConsoleSources): Promise<ConsoleSnapshot> {
  const users = await db.selectFrom('users').select(['id', 'email']).execute();
  const emailByUserId = new Map(users.map(({ id, email }) => [id, email]));
  const collars = fleet.listCollars();
  return {
    collars: collars.flatMap(({ id, serial, dogName, simulator }) => {
      if (dogName === null) return [];
      const state = simulator.getState();
      const { config, ...fields } = state;
      const actions = listActionViews(state);
      return { ...fields, id, serial, dogName, configVersion: config.version, actions };
    }),
    unclaimedCollars: collars.flatMap(({ id, serial, dogId }) => (dogId ? [] : { id, serial })),
    pushes: pushGateway
      .listPushes()
      .map((push) => ({ ...push, to: emailByUserId.get(push.userId) ?? 'a deleted account' })),
    mail: smtpSink.listMessages(),
  };
}
