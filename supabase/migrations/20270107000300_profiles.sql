-- Every account has a profile, under the same id.

create table public.profiles (
  id uuid primary key,
  auth_subject uuid not null unique references auth.users on delete cascade,
  display_name text check (char_length(display_name) <= 60),
  phone text check (phone ~ '^\+[1-9][0-9]{7,14}$'),
  points_balance integer not null default 0 check (points_balance >= 0),
  first_order_used boolean not null default false,
  created_at timestamptz not null default now(),
  check (id = auth_subject)
);

-- Deleting an account and signing up again must not bring the first-order discount back.
-- The address itself is not kept, only its hash under this database's own key.
create table private.used_first_orders (email_hash bytea primary key);
create table private.hash_key (secret bytea primary key);
insert into private.hash_key values (extensions.gen_random_bytes(32));

create function private.email_hash(email text) returns bytea
language sql stable
return (
  select extensions.hmac(convert_to(lower(email), 'utf8'), secret, 'sha256') from private.hash_key
);

create function private.create_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.profiles (id, auth_subject, first_order_used)
  values (new.id, new.id, exists (
    select from private.used_first_orders where email_hash = private.email_hash(new.email)
  ));
  return null;
end $$;

create trigger create_profile after insert on auth.users
  for each row execute function private.create_profile();

-- Auth lets anyone sign up with another person's address and a password of their own, which starts
-- to work when the owner confirms the address by entering a code. So that code clears it.
create function private.clear_password() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := null;
  return new;
end $$;

create trigger clear_unproven_password before update of confirmation_token, recovery_token on auth.users
  for each row when (
    old.confirmation_sent_at is not null
    and old.email_confirmed_at is null and new.email_confirmed_at is not null
  ) execute function private.clear_password();

-- A token outlives a deleted account, so a valid token alone proves nothing.
create function private.customer_id() returns uuid
language plpgsql stable set search_path = '' as $$
declare
  customer uuid := (select id from public.profiles where id = auth.uid());
begin
  if customer is null then raise exception 'unauthorized'; end if;
  return customer;
end $$;

-- Makes one customer's writes take turns, so that limits and balances hold under concurrency.
create function private.lock_customer(customer uuid) returns uuid
language plpgsql set search_path = '' as $$
begin
  perform from public.profiles where id = customer for no key update;
  if not found then raise exception 'unauthorized'; end if;
  return customer;
end $$;
