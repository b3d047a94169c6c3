// `npm run test:bundles`: the iOS and Android bundles build, and hold nothing that must not ship.

import { runCommand } from './command';
import { exportPhones, leaksIn, PHONE_BUILD } from './release';

runCommand(async () => {
  await exportPhones();
  const leaks = leaksIn(PHONE_BUILD);
  if (leaks.length > 0) throw new Error(`The phone bundles hold: ${leaks.join(', ')}`);
  console.log('The phone bundles hold no secret key, test login or tooling.');
});
