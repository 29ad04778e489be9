import { router } from 'expo-router';

export function goToLibrary(): void {
  router.dismissTo('/');
}

/** A screen that a link opened may have no previous screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goToLibrary();
}

export function openEditor(id: string): void {
  router.push({ pathname: '/comparison/[id]/edit', params: { id } });
}

/** Goes back to the open Editor if there is one, so that a comparison never has two drafts. */
export function returnToEditor(id: string): void {
  router.dismissTo({ pathname: '/comparison/[id]/edit', params: { id } });
}

export function openResults(id: string): void {
  router.push({ pathname: '/comparison/[id]/results', params: { id } });
}

export function openSnapshot(id: string): void {
  router.push({ pathname: '/snapshot/[id]', params: { id } });
}

export function openSettings(): void {
  router.push('/settings');
}

export function openLicenses(): void {
  router.push('/licenses');
}
