import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { getActivity, getHealthOverview, setActivityGoal } from '../services/health/activity';
import { deleteNote, listNotes, saveNote } from '../services/health/healthNotes';
import { acceptNewNormal, getReminder, listReminders } from '../services/health/healthReminders';
import { getHealthReport } from '../services/health/report';
import { deleteWeight, listWeights, saveWeight } from '../services/health/weights';
import { registerEndpoint } from './registerEndpoint';

export function registerHealthRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, activityEndpoints.getActivity, ({ actor, params, query }) =>
    getActivity(context, actor, params.id, query),
  );
  registerEndpoint(app, activityEndpoints.getHealthOverview, ({ actor, params }) =>
    getHealthOverview(context, actor, params.id),
  );
  registerEndpoint(app, activityEndpoints.setActivityGoal, ({ actor, params, body }) =>
    setActivityGoal(context, actor, params.id, body.goalMinutes),
  );

  registerEndpoint(app, reminderEndpoints.listReminders, ({ actor, params }) =>
    listReminders(context, actor, params.id),
  );
  registerEndpoint(app, reminderEndpoints.getReminder, ({ actor, params }) =>
    getReminder(context, actor, params.id),
  );
  registerEndpoint(app, reminderEndpoints.acceptNewNormal, ({ actor, params }) =>
    acceptNewNormal(context, actor, params.id),
  );

  registerEndpoint(app, healthRecordEndpoints.listNotes, ({ actor, params }) =>
    listNotes(context, actor, params.id),
  );
  registerEndpoint(app, healthRecordEndpoints.saveNote, ({ actor, params, body }) =>
    saveNote(context, actor, params.id, params.noteId, body),
  );
  registerEndpoint(app, healthRecordEndpoints.deleteNote, ({ actor, params }) =>
    deleteNote(context, actor, params.id, params.noteId),
  );
  registerEndpoint(app, healthRecordEndpoints.listWeights, ({ actor, params }) =>
    listWeights(context, actor, params.id),
  );
  registerEndpoint(app, healthRecordEndpoints.saveWeight, ({ actor, params, body }) =>
    saveWeight(context, actor, params.id, body),
  );
  registerEndpoint(app, healthRecordEndpoints.deleteWeight, ({ actor, params }) =>
    deleteWeight(context, actor, params.id, params.date),
  );
  registerEndpoint(app, healthRecordEndpoints.getHealthReport, ({ actor, params, query }) =>
    getHealthReport(context, actor, params.id, query),
  );
}
