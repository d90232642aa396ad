/**
 * Evidence, newest first, as the rows of a grid: for each day of each project a `{ heading }` that
 * holds all of its evidence, then `{ tiles }` of at most `columns`.
 */
export function gridRows(evidence, columns) {
  const days = [];
  for (const each of evidence) {
    const day = days[days.length - 1];
    if (day?.[0].day === each.day && day[0].projectId === each.projectId) day.push(each);
    else days.push([each]);
  }
  return days.flatMap((day) => [
    { id: `day-${day[0].id}`, heading: day },
    ...Array.from({ length: Math.ceil(day.length / columns) }, (_, row) => {
      const tiles = day.slice(row * columns, (row + 1) * columns);
      return { id: tiles[0].id, tiles };
    }),
  ]);
}

/** `chosen` without `ids` if it has them all, and otherwise with them, oldest first. */
export function toggled(chosen, ids) {
  const missing = ids.filter((id) => !chosen.includes(id)).reverse();
  return missing.length ? [...chosen, ...missing] : chosen.filter((id) => !ids.includes(id));
}
