-- Saved addresses. The app makes their ids, so an id is unique only within one account.

create table public.addresses (
  id uuid not null default gen_random_uuid(),
  profile_id uuid not null references public.profiles on delete cascade,
  city public.city not null,
  line text not null check (char_length(line) between 1 and 200),
  apartment text check (char_length(apartment) <= 20),
  entrance text check (char_length(entrance) <= 20),
  floor text check (char_length(floor) <= 20),
  comment text check (char_length(comment) <= 300),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  exact boolean not null default false,
  label text not null default 'other' check (label in ('home', 'work', 'other')),
  is_default boolean not null default false,
  created_at timestamptz not null default clock_timestamp(),
  primary key (profile_id, id)
);

create unique index one_default_address on public.addresses (profile_id) where is_default;

-- What two addresses of one door have in common.
create function private.door_of(a public.addresses) returns text
language sql stable
return regexp_replace(lower(concat_ws('|', a.city, a.line, a.apartment)), '[\s\u00a0]', '', 'g');

create function private.read_address(customer uuid, sent jsonb) returns public.addresses
language plpgsql set search_path = '' as $$
declare
  a public.addresses := jsonb_populate_record(null::public.addresses, sent);
begin
  a.profile_id := customer;
  a.city := private.city_at(a.lat, a.lng);
  if a.city is null then raise exception 'outside_zone'; end if;
  a.line := private.trimmed(a.line);
  a.apartment := private.null_if_blank(a.apartment);
  a.entrance := private.null_if_blank(a.entrance);
  a.floor := private.null_if_blank(a.floor);
  a.comment := private.null_if_blank(a.comment);
  a.exact := coalesce(a.exact, false);
  a.label := coalesce(a.label, 'other');
  a.is_default := false;
  a.created_at := clock_timestamp();
  return a;
end $$;

-- Returns the id under which the address is kept: its own, or that of the twin it merged into.
create function private.keep_address(a public.addresses) returns uuid
language plpgsql set search_path = '' as $$
declare
  twin public.addresses;
begin
  select * into twin from public.addresses saved
  where profile_id = a.profile_id and id <> a.id and private.door_of(saved) = private.door_of(a)
    -- Two districts of a city may each have a street of this name.
    and private.metres_between(saved.lat, saved.lng, a.lat, a.lng) < 3000;
  if found then
    delete from public.addresses where (profile_id, id) = (a.profile_id, a.id);
    a.id := twin.id;
    a.line := twin.line;
    a.apartment := twin.apartment;
    a.entrance := coalesce(a.entrance, twin.entrance);
    a.floor := coalesce(a.floor, twin.floor);
    a.comment := coalesce(a.comment, twin.comment);
    a.label := coalesce(nullif(a.label, 'other'), twin.label);
    if twin.exact and not a.exact then
      select twin.lat, twin.lng, true into a.lat, a.lng, a.exact;
    end if;
  end if;

  insert into public.addresses values (a.*)
  on conflict (profile_id, id) do update
  set (city, line, apartment, entrance, floor, comment, lat, lng, exact, label) =
    (a.city, a.line, a.apartment, a.entrance, a.floor, a.comment, a.lat, a.lng, a.exact, a.label);
  return a.id;
end $$;

-- Leaves exactly one default: the wanted address, else the present default, else the oldest.
create function private.settle_default(customer uuid, wanted uuid) returns void
language plpgsql set search_path = '' as $$
declare
  chosen uuid := (
    select id from public.addresses where profile_id = customer
    order by id is distinct from wanted, not is_default, created_at limit 1
  );
begin
  update public.addresses set is_default = false
  where profile_id = customer and is_default and id <> chosen;
  update public.addresses set is_default = true
  where profile_id = customer and not is_default and id = chosen;
end $$;

create function public.my_addresses() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return to_json(array(
    select json_build_object(
      'id', id, 'city', city, 'line', line, 'apartment', apartment, 'entrance', entrance,
      'floor', floor, 'comment', comment, 'lat', lat, 'lng', lng, 'exact', exact,
      'label', label, 'isDefault', is_default
    )
    from public.addresses where profile_id = customer order by created_at, id
  ));
end $$;

create function public.save_addresses(addresses jsonb) returns json
language plpgsql security definer set search_path = '' as $$
declare
  max_addresses constant integer := 30;
  customer uuid := private.lock_customer(auth.uid());
  default_id uuid := (select id from public.addresses where profile_id = customer and is_default);
  kept_as jsonb := '{}';
  kept_id uuid;
  sent jsonb;
begin
  if jsonb_array_length(addresses) > max_addresses then raise exception 'too_many_addresses'; end if;

  for sent in select jsonb_array_elements(addresses) loop
    kept_id := private.keep_address(private.read_address(customer, sent));
    kept_as := kept_as || jsonb_build_object(sent ->> 'id', kept_id);
    if sent -> 'isDefault' = 'true' or (sent ->> 'id')::uuid = default_id then
      default_id := kept_id;
    end if;
  end loop;

  if (select count(*) from public.addresses where profile_id = customer) > max_addresses then
    raise exception 'too_many_addresses';
  end if;
  perform private.settle_default(customer, default_id);
  return json_build_object('addresses', public.my_addresses(), 'keptAs', kept_as);
end $$;

create function public.remove_address(address_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.lock_customer(auth.uid());
begin
  delete from public.addresses where (profile_id, id) = (customer, address_id);
  perform private.settle_default(customer, null);
  return public.my_addresses();
end $$;
