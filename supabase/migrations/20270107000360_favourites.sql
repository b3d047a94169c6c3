-- Favourite venues.

create table public.favourites (
  profile_id uuid not null references public.profiles on delete cascade,
  venue_id uuid not null references public.venues on delete cascade,
  created_at timestamptz not null default now(),
  primary key (profile_id, venue_id)
);

create index favourites_by_venue on public.favourites (venue_id);

create function public.my_favourites() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return to_json(array(
    select venue_id from public.favourites where profile_id = customer order by created_at, venue_id
  ));
end $$;

create function public.set_favourites(venue_ids jsonb, favourite boolean) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.lock_customer(auth.uid());
  ids constant uuid[] := private.ids_in(venue_ids);
begin
  if favourite then
    insert into public.favourites (profile_id, venue_id)
    select customer, id from public.venues where id = any (ids)
    on conflict do nothing;
    if (select count(*) from public.favourites where profile_id = customer) > 200 then
      raise exception 'too_many_favourites';
    end if;
  elsif not favourite then
    delete from public.favourites where profile_id = customer and venue_id = any (ids);
  end if;
  return public.my_favourites();
end $$;
