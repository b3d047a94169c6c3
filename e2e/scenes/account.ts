import { advanceTo, deliver, emitPosition, moveEta, setStatus } from '@/dev/backOffice';
import { callSql } from '@/dev/clients';
import { addPastOrders, placeOrder } from '@/supabase/tests/support/orders';

import { DINNER, type Tour } from './stage';
import { TVERSKAYA_7 } from '../support/device';
import { badGateway } from '../support/network';

const guest: Tour = async ({ app, words, show }) => {
  await app.open('/addresses', { address: null });
  await show('addresses-empty', words.address.noneSaved);
  await app.open('/orders');
  await show('orders-guest', words.orders.guest);
  await app.tab(words.common.tab.Profile);
  await show('profile-guest', words.profile.guestHint);
};

const newcomer: Tour = async ({ app, customer, words, show }) => {
  await app.open('/order/none', { customer });
  await show('order-empty', words.trouble.refusal.order_not_found);
  await app.tap(words.orders.seeAll);
  await show('orders-empty', words.orders.none);
  await app.tab(words.common.tab.Profile);
  await show('profile-empty', words.points.noneHint);
  await app.tap(words.points.seeAll);
  await show('points-empty', words.points.none);
};

const tracking: Tour = async ({ app, network, customer, pechka, words, show }) => {
  const { id } = await placeOrder(customer, pechka, { basket: DINNER, address: TVERSKAYA_7 });
  await app.open(`/order/${id}`, { customer });
  await show('order-placed', words.orders.cancel.action);

  await advanceTo(id, 'en_route');
  await moveEta(id, new Date(Date.now() + 12 * 60_000));
  await emitPosition(id, { lat: 55.7525, lng: 37.6005 });
  await app.page.reload();
  await app.page.getByTestId('marker-courier').waitFor();
  await show('order-en-route', words.orders.status.en_route);
  await network.airplaneMode(true);
  await show('order-offline-cached', words.trouble.offline);

  await deliver(id);
  await network.airplaneMode(false);
  await show('order-delivered', words.orders.delivered);
};

const regular: Tour = async ({ app, customer, pechka, words, show }) => {
  await addPastOrders(customer, pechka, 3);
  await deliver((await placeOrder(customer, pechka, { basket: { ...DINNER, Solyanka: 9 } })).id);
  const cancelled = await placeOrder(customer, pechka, { basket: { Solyanka: 2 }, pointsUsed: 90 });
  await setStatus(cancelled.id, 'cancelled');
  await advanceTo((await placeOrder(customer, pechka, { basket: DINNER })).id, 'cooking');
  await callSql(customer.client, 'save_contact', { display_name: 'Anna', phone: '+79000000000' });

  await app.open('/', { customer });
  await show('home-regular', words.home.usual);
  await app.tab(words.common.tab.Orders);
  await show('orders-full', words.orders.history);
  await app.tab(words.common.tab.Profile);
  await show('profile-full', words.points.kind.earn);
  await app.tap(words.points.seeAll);
  await show('points-full', words.points.kind.earn);
  await app.visit('/account');
  await show('account-full', words.profile.contact);
  await app.visit('/addresses');
  await show('addresses-full', words.address.default);
};

const feedback: Tour = async ({ app, network, customer, pechka, words, show }) => {
  await addPastOrders(customer, pechka, 2);
  await app.open('/feedback', { customer });
  await show('feedback-empty', words.feedback.whichOrder);
  await app.field(words.feedback.message).fill('Больше пирогов с вишней, пожалуйста!');
  await network.spoil(badGateway, 'send-feedback');
  await app.tap(words.feedback.send);
  await show('feedback-failed', words.trouble.failure.server);
  await network.mend();
  await app.tap(words.feedback.send);
  await show('feedback-sent', words.feedback.thanks);
};

export const accountTours = { guest, newcomer, tracking, regular, feedback };
