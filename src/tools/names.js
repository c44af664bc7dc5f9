const collator = new Intl.Collator(undefined, { numeric: true })

/** Orders names as people do: BH-2 before BH-10. */
export function compareNames (first, second) {
  return collator.compare(first, second)
}
