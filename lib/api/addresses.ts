import { type Address, type AddressBook, addressBookSchema, addressSchema } from '@domain/address';
import { type SuggestReply, suggestReplySchema, type SuggestRequest } from '@domain/suggestions';
import { type CityZone, cityZoneSchema } from '@domain/zone';

import { callFunction, callSql, connect, databaseReply } from './call';

export async function fetchZones(): Promise<CityZone[]> {
  const client = await connect('anyone');
  const reply = await client.from('city_zones').select('city, polygon').retry(false);
  return databaseReply(reply, cityZoneSchema.array());
}

export const suggestAddress = (request: SuggestRequest): Promise<SuggestReply> =>
  callFunction('anyone', 'suggest-address', request, suggestReplySchema);

export const fetchAddresses = (): Promise<Address[]> =>
  callSql('customer', 'my_addresses', {}, addressSchema.array());

export const saveAddresses = (addresses: Address[]): Promise<AddressBook> =>
  callSql('customer', 'save_addresses', { addresses }, addressBookSchema);

export const removeAddress = (addressId: string): Promise<Address[]> =>
  callSql('customer', 'remove_address', { address_id: addressId }, addressSchema.array());
