/** One flag per item of each side: 1 for a deleted or inserted item, 0 for a matched item. */
export interface ChangedItems {
  sourceChanged: Uint8Array;
  revisedChanged: Uint8Array;
}

/** A rectangle of the edit graph. The end indexes are exclusive. */
export interface Region {
  sourceStart: number;
  sourceEnd: number;
  revisedStart: number;
  revisedEnd: number;
}
