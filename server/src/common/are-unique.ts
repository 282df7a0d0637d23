export function areUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}
