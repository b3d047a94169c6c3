import * as z from 'zod';

import { callAsCustomer } from '../_shared/database.ts';
import { serveJson } from '../_shared/http.ts';

serveJson(z.object({}), (_nothing, request) => callAsCustomer(request, 'delete_my_account', {}));
