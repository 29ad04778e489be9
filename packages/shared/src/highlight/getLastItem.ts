/** Replaces `items.at(-1)`, which the Hermes VM of the benchmarks lacks. */
export function getLastItem<Item>(items: readonly Item[]): Item | undefined {
  return items[items.length - 1];
}
