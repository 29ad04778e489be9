import type { Appearance } from '@lineproof/shared/types/settings';

/** The drawn alerts and the scroll bars inherit the root element's colour scheme. */
export function setBrowserAppearance(appearance: Appearance, backgroundColor: string): void {
  const { style } = document.documentElement;
  style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  style.backgroundColor = backgroundColor;
}
