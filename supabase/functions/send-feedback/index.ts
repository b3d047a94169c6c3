import { callAsCustomer } from '../_shared/database.ts';
import { feedbackRequestSchema } from '../_shared/domain/feedback.ts';
import { serveJson } from '../_shared/http.ts';

serveJson(feedbackRequestSchema, ({ text, orderId }, request) =>
  callAsCustomer(request, 'leave_feedback', { message: text, order_id: orderId }),
);
