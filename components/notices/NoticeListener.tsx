/** Mounted while a member is signed in. */
export function NoticeListener() {
  return null;
}
