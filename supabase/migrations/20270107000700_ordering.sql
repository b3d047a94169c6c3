-- Placing an order takes two calls. `order_facts` reads, the Edge Function prices the order by the
-- domain's rules, and `commit_order` writes it if what was read still stands.

-- The part of the catalogue that one order depends on. A code that is not live reads as unknown.
create function private.offer_json(venue uuid, item_ids uuid[], promo_code text) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select json_build_object(
      'venue', private.venue_json(v),
      'items', array(
        select private.item_json(i) from public.menu_items i
        where i.id = any (item_ids) and i.venue_id = v.id order by i.id
      ),
      'promo', (
        select private.promo_json(p) from public.promo_codes p
        where p.code = promo_code and private.is_live(p)
      )
    )
    from public.venues v where v.id = venue
  );
end $$;

-- An order stuck open for a day no longer counts against its customer.
create function private.open_order_count(customer uuid) returns bigint
language plpgsql stable set search_path = '' as $$
begin
  return (
    select count(*) from public.orders
    where profile_id = customer and private.is_under_way(status)
      and created_at > now() - interval '1 day'
  );
end $$;

create function public.order_facts(
  venue_id uuid, item_ids jsonb, lat double precision, lng double precision,
  promo_code text default null, idempotency_key text default null
) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
  profile json := public.my_profile();
  offer json := private.offer_json(venue_id, private.ids_in(item_ids), promo_code);
  -- Read last: if the profile already shows a twin request's spend, its order is seen too.
  placed json := private.order_with_key(customer, idempotency_key);
begin
  if placed is not null then return json_build_object('placed', placed); end if;
  if offer is null then raise exception 'venue_not_found'; end if;
  if promo_code is not null then perform private.count_code_attempt(customer, promo_code); end if;

  return json_build_object(
    'nowMs', floor(extract(epoch from now()) * 1000), 'city', private.city_at(lat, lng),
    'venue', offer -> 'venue', 'items', offer -> 'items', 'promo', offer -> 'promo',
    'offerDigest', md5(offer::text), 'customer', profile
  );
end $$;

-- Returns null, and writes nothing, when the order was priced on facts that no longer hold.
create function public.commit_order(priced jsonb, offer_digest text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  o public.orders := jsonb_populate_record(null::public.orders, priced);
  customer uuid := private.lock_customer(o.profile_id);
  placed json := private.order_with_key(customer, o.idempotency_key);
  item_ids uuid[] := private.ids_in(jsonb_path_query_array(o.lines, '$[*].itemId'));
  offer json := private.offer_json(o.venue_id, item_ids, o.promo_code);
  first_order_code boolean := coalesce((offer #>> '{promo,firstOrderOnly}')::boolean, false);
begin
  if placed is not null then return placed; end if;
  if md5(offer::text) is distinct from offer_digest or exists (
    select from public.profiles where id = customer and (
      points_balance < o.points_used
      or first_order_code and (first_order_used or private.first_order_code_holder(id) is not null)
    )
  ) then
    return null;
  end if;
  if private.open_order_count(customer) >= 10 then raise exception 'too_many_open_orders'; end if;

  insert into public.orders as saved (
    profile_id, idempotency_key, venue_id, address_snapshot, phone, lines, subtotal,
    promo_code, holds_first_order_code, promo_discount, points_used, delivery_fee, total,
    points_to_earn, payment_method, change_from, eta_at
  ) values (
    customer, o.idempotency_key, o.venue_id, o.address_snapshot, o.phone, o.lines, o.subtotal,
    o.promo_code, first_order_code, o.promo_discount, o.points_used, o.delivery_fee, o.total,
    o.points_to_earn, o.payment_method, o.change_from,
    now() + make_interval(mins => (offer #>> '{venue,etaMax}')::integer)
  ) returning private.order_json(saved) into placed;

  update public.profiles set phone = o.phone
  where id = customer and o.phone is not null and phone is distinct from o.phone;
  return placed;
end $$;

-- Returns the order as it now stands: if the venue accepted first, it is not cancelled.
create function public.cancel_placed_order(order_id uuid) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
  standing json;
begin
  update public.orders set status = 'cancelled'
  where (profile_id, id) = (customer, order_id) and status = 'placed';
  standing := public.find_order(order_id);
  if standing is null then raise exception 'order_not_found'; end if;
  return standing;
end $$;
