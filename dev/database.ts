import postgres, { type Sql } from 'postgres';

import { localSupabase } from './localSupabase';

/** SQL as the database's owner. Idle connections close, so a script ends without `sql.end()`. */
export const connectDatabase = (): Sql =>
  postgres(localSupabase().databaseUrl, { max: 4, idle_timeout: 0.3, onnotice: () => {} });
