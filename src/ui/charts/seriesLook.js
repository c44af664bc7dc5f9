const DASHES = [undefined, '7 4', '2 3', '11 3 2 3', '14 4', '4 4', '2 3 2 7']

/** Each series has its own dash as well as its own colour, for readers who can't tell the colours apart. */
export function seriesLook (theme, index) {
  return { color: theme.series[index], dash: DASHES[index] }
}
