-- A customer's view of their own orders.

create function private.order_json(o public.orders) returns json
language sql stable
return json_build_object(
  'id', o.id, 'number', o.number, 'profileId', o.profile_id, 'venueId', o.venue_id,
  'venueName', o.venue_name, 'venueNameEn', o.venue_name_en, 'addressSnapshot', o.address_snapshot,
  'phone', o.phone, 'lines', o.lines, 'subtotal', o.subtotal, 'promoCode', o.promo_code,
  'promoDiscount', o.promo_discount, 'pointsUsed', o.points_used, 'deliveryFee', o.delivery_fee,
  'total', o.total, 'pointsToEarn', o.points_to_earn, 'paymentMethod', o.payment_method,
  'changeFrom', o.change_from, 'status', o.status, 'statusHistory', o.status_history,
  'etaAt', o.eta_at, 'createdAt', o.created_at
);

create function private.order_with_key(customer uuid, key text) returns json
language plpgsql stable set search_path = '' as $$
begin
  return (
    select private.order_json(o) from public.orders o
    where (profile_id, idempotency_key) = (customer, key)
  );
end $$;

create function public.find_order(order_id uuid default null, idempotency_key text default null)
returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  if order_id is null then return private.order_with_key(customer, idempotency_key); end if;
  return (
    select private.order_json(o) from public.orders o where (profile_id, id) = (customer, order_id)
  );
end $$;

create function public.open_orders() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return to_json(array(
    select private.order_json(o) from public.orders o
    where profile_id = customer and private.is_under_way(status) order by number desc
  ));
end $$;

create function public.past_orders(before_number bigint default null, take integer default 20)
returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return to_json(array(
    select private.order_json(finished) from (
      select o as finished from public.orders o
      where profile_id = customer and number < private.page_start(before_number)
        and not private.is_under_way(status)
      order by number desc limit private.page_size(take)
    ) page
  ));
end $$;

create function public.track_order(order_id uuid) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
  tracking json;
begin
  select json_build_object(
    'status', o.status, 'statusHistory', o.status_history, 'etaAt', o.eta_at,
    'courier', (
      select json_build_object('lat', p.lat, 'lng', p.lng, 'at', p.at)
      from public.courier_positions p
      where p.order_id = o.id and o.status = 'en_route'
      order by p.at desc, p.id desc limit 1
    )
  ) into tracking
  from public.orders o where (o.profile_id, o.id) = (customer, track_order.order_id);
  if not found then raise exception 'order_not_found'; end if;
  return tracking;
end $$;

create function public.usual_dishes(city public.city, lat double precision, lng double precision)
returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return to_json(array(
    with recent as (
      select number, lines from public.orders
      where profile_id = customer and status = 'delivered' order by number desc limit 50
    )
    -- A chain's dish counts once, at the nearest of the branches that it was ordered from.
    select private.dish_hit_json(
      (array_agg(i order by distance_m, i.id))[1], (array_agg(venue order by distance_m, i.id))[1]
    )
    from recent
    cross join jsonb_to_recordset(lines) line ("itemId" uuid, qty integer)
    join public.menu_items i on i.id = line."itemId" and i.available
    join private.venues_in_range(city, lat, lng) on (venue).id = i.venue_id
    group by private.chain_of(venue), i.name
    order by count(distinct number) desc, sum(qty) desc, max(number) desc, i.name
    limit 10
  ));
end $$;
