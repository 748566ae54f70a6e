/** Restarts the preview with values for apps/mobile/dev/previewNotifications.ts. */
async function restartWithItem(page, key, value) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  await page.reload();
}

export function restartWithPermission(page, permission) {
  return restartWithItem(page, 'dossard.previewNotificationPermission', permission);
}

export function restartFromNotification(page, { route }) {
  return restartWithItem(page, 'dossard.previewLaunchRoute', route);
}
