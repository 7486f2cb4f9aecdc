import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident, IncidentReview } from '@roamwell/contracts/incidents';
import { isDangerActive } from '@roamwell/domain/danger';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError, RequestError } from '../../core/errors';
import { announceChange, runTransaction } from '../../core/transaction';
import { insertIncidentAction, listResponders } from '../../repositories/incidentActions';
import { lockIncident, updateIncidentReview } from '../../repositories/incidents';
import { recordAlertReads } from '../alerts/alerts';
import { loadDog, lockDog } from '../dogs/dogRecords';
import { syncDogSettings } from '../sync/configChanges';
import { applyDogEvents } from '../tracking/dogStates';
import { getIncident, requireIncidentAccess } from './incidents';

export async function markIncidentRead(
  context: ServiceContext,
  actor: Actor,
  incidentId: string,
): Promise<void> {
  await requireIncidentAccess(context, actor, incidentId);
  await recordAlertReads(context, { userId: actor.userId, incidentId });
}

/** Idempotent. Either answer shows that the user has seen the alert. */
export async function setResponding(
  context: ServiceContext,
  actor: Actor,
  incidentId: string,
  isResponding: boolean,
): Promise<Incident> {
  const { householdId } = await requireIncidentAccess(context, actor, incidentId);
  const { userId } = actor;
  await runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    if (!(await lockIncident(db, incidentId))) throw new NotFoundError('incident');
    const responders = await listResponders(db, [incidentId]);
    if (responders.some((responder) => responder.userId === userId) === isResponding) return;
    const type = isResponding ? 'responded' : 'withdrew';
    await insertIncidentAction(db, { incidentId, userId, type, ts: now });
    announceChange(transaction, householdId, 'incidents');
  });
  await recordAlertReads(context, { userId, incidentId });
  return getIncident(context, actor, incidentId);
}

/** Open to members, since whoever finds the dog is the one who can check it. */
export async function reviewIncident(
  context: ServiceContext,
  actor: Actor,
  incidentId: string,
  review: IncidentReview,
): Promise<Incident> {
  const { householdId } = await requireIncidentAccess(context, actor, incidentId);
  await runTransaction(context, async (transaction) => {
    await updateIncidentReview(transaction.db, incidentId, review);
    announceChange(transaction, householdId, 'incidents');
  });
  return getIncident(context, actor, incidentId);
}

/** Succeeds with no change once Danger is over, so that a repeated request is safe. */
export async function resumeFeedback(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  eventId: string,
): Promise<Dog> {
  const { userId } = actor;
  const resumedIncidentId = await runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'owner');
    const { db, now } = transaction;
    const { danger } = dog.status;
    if (!danger || !isDangerActive(dog.status, now.getTime())) return null;
    if (danger.eventId !== eventId) {
      const message = `${dog.name}'s collar has reported new danger. Check again before you resume.`;
      throw new RequestError(409, 'laterDangerEvent', message);
    }
    const { incidentId } = danger;
    await applyDogEvents(transaction, [{ dogId, event: { type: 'dangerResumed', eventId } }]);
    await insertIncidentAction(db, { incidentId, userId, type: 'resumed', ts: now });
    await syncDogSettings(transaction, dog, { resumedDangerEventId: eventId });
    return incidentId;
  });
  if (resumedIncidentId) await recordAlertReads(context, { userId, incidentId: resumedIncidentId });
  return loadDog(context, dogId);
}
