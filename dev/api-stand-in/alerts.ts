import { type Alert, alertEndpoints } from '@roamwell/contracts/alerts';

import type { Router } from './router';
import { listHouseholds, requireRecord, type Tables } from './tables';

function markRead(alert: Alert, userId: string): Alert {
  return Object.assign(alert, { readBy: [...new Set([...alert.readBy, userId])] });
}

export function addAlertHandlers({ setHandler }: Router, tables: Tables): void {
  function listAlerts(userId: string): Alert[] {
    const householdIds = listHouseholds(tables, userId).map(({ id }) => id);
    return tables.alerts.filter(({ householdId }) => householdIds.includes(householdId)).reverse();
  }

  setHandler(alertEndpoints.listAlerts, ({ userId }) => {
    const items = listAlerts(userId);
    return {
      items,
      nextCursor: null,
      unreadCount: items.filter(({ readBy }) => !readBy.includes(userId)).length,
    };
  });
  setHandler(alertEndpoints.markAlertRead, ({ userId, params }) =>
    markRead(requireRecord(tables, 'alerts', userId, params.id, 'member'), userId),
  );
  setHandler(alertEndpoints.markAllAlertsRead, ({ userId }) =>
    listAlerts(userId).forEach((alert) => markRead(alert, userId)),
  );
}
