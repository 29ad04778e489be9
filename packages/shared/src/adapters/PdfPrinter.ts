/** In points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfPrinter {
  /** Leaves no file behind. Never settles if the system's web view terminates. */
  printHtml(html: string, layout: PageLayout): Promise<Uint8Array>;
}
