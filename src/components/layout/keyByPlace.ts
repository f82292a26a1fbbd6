/**
 * The key for a long list whose rows move. A browser does not measure a row that has only moved, and
 * a list keyed by id then loses its bearings and mounts dozens more.
 */
export function keyByPlace(_item: unknown, index: number): string {
  return String(index);
}
