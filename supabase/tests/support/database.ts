import { connectDatabase } from '@/dev/database';

export const sql = connectDatabase();

/** Those of these customers whose balance is not the sum of their ledger. */
export async function unbalanced(customerIds: string[]): Promise<string[]> {
  const rows = await sql<{ id: string }[]>`
    select id from profiles p
    where id in ${sql(customerIds)}
      and points_balance <> (select coalesce(sum(delta), 0) from points_entries where profile_id = p.id)`;
  return rows.map(({ id }) => id);
}
