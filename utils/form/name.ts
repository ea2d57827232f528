export const MAX_NAME_LENGTH = 60;

/** Counts characters, not UTF-16 units, so that every script gets the same room. */
export function nameProblem(name: string) {
  const { length } = [...name.trim()];
  if (length === 0) return 'Enter a name';
  return length > MAX_NAME_LENGTH ? `At most ${MAX_NAME_LENGTH} characters` : undefined;
}
