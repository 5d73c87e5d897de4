/** Mounted while a member is signed in. */
export function LiveConnection() {
  return null;
}
