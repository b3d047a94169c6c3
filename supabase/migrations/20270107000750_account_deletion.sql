-- Deleting an account. The work is in a trigger, so removing a user in the dashboard does it too.
-- The profile, addresses, favourites, ledger and feedback follow by cascade.

create function private.forget_customer() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.used_first_orders
  select private.email_hash(old.email) from public.profiles
  where id = old.id and first_order_used and old.email is not null
  on conflict do nothing;

  delete from public.courier_positions
  where order_id in (select id from public.orders where profile_id = old.id);

  update public.orders
  set profile_id = null, phone = null,
    address_snapshot = jsonb_build_object('city', address_snapshot -> 'city')
  where profile_id = old.id;
  return old;
end $$;

create trigger forget_customer before delete on auth.users
  for each row execute function private.forget_customer();

create function public.delete_my_account() returns void
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.lock_customer(auth.uid());
begin
  if private.open_order_count(customer) > 0 then raise exception 'order_open'; end if;
  delete from auth.users where id = customer;
end $$;
