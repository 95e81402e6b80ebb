/** Whether saving `fields` would change anything. Most imports repeat an earlier file, and hold the write lock. */
export function differs<Fields extends object>(stored: NoInfer<Fields> | undefined, fields: Fields): boolean {
  if (!stored) return true;
  for (const field in fields) if (stored[field] !== fields[field]) return true;
  return false;
}
