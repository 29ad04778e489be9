export interface TextClipboard {
  /** Resolves with an empty string when the clipboard has no text or access is denied. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}
