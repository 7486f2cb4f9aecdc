import { localNotifications } from '@/src/features/alerts/services/localNotifications';
import { clearPhotoCache } from '@/src/features/dogs/api/photoCache';
import { reportExporter } from '@/src/features/health/services/reportExporter';
import { deviceStorage } from '@/src/services/deviceStorage';

/**
 * Erases the user data that outlives the process. Its owners cannot use `onSessionEnd` themselves:
 * a module is evaluated on first use, and an earlier process may have written the data.
 */
export function eraseUserData(): void {
  void deviceStorage.removeAllItems();
  void localNotifications.dismissAllAlerts();
  void reportExporter.deleteReports();
  clearPhotoCache();
}
