/** A `ReminderService` that allows everything, and keeps what it was last given. */
export function testNotifications() {
  const allowed = async () => ({ daily: true, prayer: true, activity: true, exact: true });
  const service = {
    planned: [],
    activity: null,
    checkAccess: allowed,
    requestAccess: allowed,
    replaceAll: async planned => (service.planned = planned),
    showActivity: async words => (service.activity = words),
  };
  return service;
}
