import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { DEFAULT_NOTICE_CHOICES, type NoticeChoice, type NoticeChoices } from '@/domain/notice';
import type { Context } from '@/server/platform/context';

import { noticeChoices } from './tables';

const { profileId: chooser, ...choiceColumns } = getTableColumns(noticeChoices);

export async function choicesOf(
  { db }: Pick<Context, 'db'>,
  profileId: string,
): Promise<NoticeChoices> {
  const [chosen] = await db.select(choiceColumns).from(noticeChoices).where(eq(chooser, profileId));
  return chosen ?? DEFAULT_NOTICE_CHOICES;
}

export async function changeChoices(
  ctx: Context,
  profileId: string,
  changes: Partial<NoticeChoices>,
): Promise<void> {
  await ctx.db
    .insert(noticeChoices)
    .values({ ...DEFAULT_NOTICE_CHOICES, ...changes, profileId })
    .onConflictDoUpdate({ target: chooser, set: { ...changes, profileId } });
}

/** `choicesOf`, for a query over many members. */
export function hasChosen(profileId: SQLWrapper, choice: NoticeChoice): SQL<boolean> {
  const chosen = sql`select ${choiceColumns[choice]} from ${noticeChoices} where ${chooser} = ${profileId}`;
  return sql`coalesce((${chosen}), ${DEFAULT_NOTICE_CHOICES[choice]})`;
}
