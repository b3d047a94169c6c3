import { randomUUID } from 'node:crypto';

import { callSql, guestClient } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import { type Address, addressBookSchema } from '@domain/address';
import { CITY_CENTRES } from '@domain/geo';
import { cityAt, cityZoneSchema } from '@domain/zone';

import { createCustomer } from './support/customers';
import { sql } from './support/database';
import { times } from './support/outcomes';

let customer: Customer;
beforeEach(async () => {
  customer = await createCustomer();
});

const flat = (apartment: string, details: Partial<Address> = {}): Address => ({
  ...CITY_CENTRES.moscow,
  id: randomUUID(),
  city: 'moscow',
  line: 'Тверская улица, 7',
  apartment,
  entrance: null,
  floor: null,
  comment: null,
  exact: false,
  label: 'other',
  isDefault: false,
  ...details,
});
const save = async (...addresses: Address[]) =>
  addressBookSchema.parse(await callSql(customer.client, 'save_addresses', { addresses }));
const saved = () => callSql<Address[]>(customer.client, 'my_addresses');
const remove = ({ id }: Address) => callSql(customer.client, 'remove_address', { address_id: id });
const defaults = async () =>
  (await saved()).filter((one) => one.isDefault).map((one) => one.apartment);

test('an address is saved under its own id, and an edit may clear its details', async () => {
  const home = flat('1', { comment: 'Код 12, "ключ"', label: 'home', isDefault: true });
  expect(await save(home)).toEqual({ addresses: [home], keptAs: { [home.id]: home.id } });
  expect((await save({ ...home, comment: ' ' })).addresses).toEqual([{ ...home, comment: null }]);
});

test('the city comes from the point, and a point outside both is refused with nothing saved', async () => {
  await expect(save(flat('1'), flat('2', { lat: 56.86, lng: 35.9 }))).rejects.toThrow(
    'outside_zone',
  );
  expect((await save(flat('3', CITY_CENTRES.spb))).addresses).toMatchObject([{ city: 'spb' }]);
});

test("a guest's copy of a saved address merges into it and blanks nothing, however often it is sent", async () => {
  const home = flat('5а', { floor: '3', label: 'home', exact: true, isDefault: true });
  const copy = flat('5 А', { line: ' тверская  улица,7', entrance: '2', lat: 55.76 });
  const work = flat('6');
  await save(home);

  await save(copy, work);
  expect(await save(copy, work)).toEqual({
    addresses: [{ ...home, entrance: '2' }, work],
    keptAs: { [copy.id]: home.id, [work.id]: work.id },
  });
});

test('a namesake street in another district is another address', async () => {
  const zelenograd = { lat: 55.987, lng: 37.194 };
  const both = [flat('1', { isDefault: true }), flat('1', zelenograd)];
  expect((await save(...both)).addresses).toEqual(both);
});

test('a default address edited into another becomes that one', async () => {
  const [first, second, third] = [flat('1'), flat('2'), flat('3', { isDefault: true })];
  await save(first, second, third);
  const { addresses } = await save({ ...third, apartment: '2', isDefault: false });
  expect(addresses).toEqual([first, { ...second, isDefault: true }]);
});

test('there is always exactly one default', async () => {
  const [first, second] = [flat('1'), flat('2')];
  await save(first, second);
  expect(await defaults()).toEqual(['1']);
  await save({ ...second, isDefault: true });
  await save(second);
  expect(await defaults()).toEqual(['2']);
  expect(await remove(second)).toEqual([{ ...first, isDefault: true }]);
  expect(await remove(first)).toEqual([]);

  await Promise.all(times(8, (n) => save(flat(`${n}`, { isDefault: true }))));
  expect(await defaults()).toHaveLength(1);
});

test('the 31st address is refused, and a full book can still be edited', async () => {
  const first = flat('first');
  await save(first, ...times(29, (n) => flat(`${n}`)));
  await expect(save(flat('one more'))).rejects.toThrow('too_many_addresses');
  expect((await save({ ...first, floor: '2' })).addresses).toHaveLength(30);
});

test('the database and the domain agree on the zones, a metre from every corner', async () => {
  const { data } = await guestClient().from('city_zones').select('city, polygon');
  const zones = cityZoneSchema.array().min(2).parse(data);
  const points = zones
    .flatMap(({ polygon }) => polygon)
    .flatMap(({ lat, lng }) =>
      times(4, (n) => ({
        lat: lat + 1e-5 * Math.sin(1 + n * 1.5),
        lng: lng + 2e-5 * Math.cos(1 + n * 1.5),
      })),
    );
  const rows = await sql`
    select private.city_at(lat, lng) as city
    from jsonb_to_recordset(${sql.json(points)}) point (lat float8, lng float8)`;
  expect(rows.map(({ city }) => city)).toEqual(points.map((point) => cityAt(point, zones)));
});
