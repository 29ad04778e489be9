const ALLOWED_PERMISSIONS = ['android.permission.VIBRATE'];

/**
 * Returns one message for each permission, other than the allowed ones, that the merged manifest
 * would request. The parameters are the contents of the AndroidManifest.xml files.
 */
export function findAndroidViolations(appManifest: string, moduleManifests: string[]): string[] {
  const removedPermissions = listPermissionElements(appManifest)
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getPermissionName);
  const declaredPermissions = [appManifest, ...moduleManifests]
    .flatMap(listPermissionElements)
    .map(getPermissionName);
  return [...new Set(declaredPermissions)]
    .filter((name) => !removedPermissions.includes(name) && !ALLOWED_PERMISSIONS.includes(name))
    .map((name) => `The Android manifest does not remove the permission ${name}.`);
}

function listPermissionElements(manifest: string): string[] {
  return manifest.match(/<uses-permission[^>]*>/g) ?? [];
}

function getPermissionName(element: string): string {
  return /android:name="([^"]+)"/.exec(element)?.[1] ?? element;
}
