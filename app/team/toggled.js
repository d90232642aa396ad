/** The one id that a tap added to or took from a picker's list, and whether it is now in it. */
export function toggled(before, after) {
  const added = after.length > before.length;
  const [longer, shorter] = added ? [after, before] : [before, after];
  return [longer.find((id) => !shorter.includes(id)), added];
}
