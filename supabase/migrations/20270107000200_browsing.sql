-- The venue list and menus. Each API function returns one JSON value, which no row limit cuts.

create index menu_items_by_category on public.menu_items (venue_id, category_id);

create function private.page_size(asked integer) returns integer
language sql immutable
return least(greatest(asked, 0), 100);

-- Lists of ids arrive as JSON: an array argument nested over six deep would be a server error.
create function private.ids_in(list jsonb) returns uuid[]
language sql immutable strict
return array(select jsonb_array_elements_text(list)::uuid);

-- An independent venue is a chain of one.
create function private.chain_of(v public.venues) returns text
language sql immutable
return coalesce(v.brand, v.id::text);

create function private.venue_json(v public.venues) returns json
language sql stable
return json_build_object(
  'id', v.id, 'city', v.city, 'brand', v.brand, 'name', v.name, 'nameEn', v.name_en,
  'branch', v.branch, 'cuisines', v.cuisines, 'lat', v.lat, 'lng', v.lng,
  'openFrom', v.open_from, 'openTo', v.open_to, 'isOpen', v.is_open, 'minOrder', v.min_order,
  'etaMin', v.eta_min, 'etaMax', v.eta_max, 'logoUrl', v.logo_url
);

create function private.item_json(i public.menu_items) returns json
language sql stable
return json_build_object(
  'id', i.id, 'venueId', i.venue_id, 'categoryId', i.category_id, 'name', i.name,
  'nameEn', i.name_en, 'description', i.description, 'descriptionEn', i.description_en,
  'weightG', i.weight_g, 'price', i.price, 'photoUrl', i.photo_url, 'picture', i.picture,
  'available', i.available, 'optionGroups', i.option_groups
);

create function private.dish_hit_json(i public.menu_items, v public.venues) returns json
language sql stable
return json_build_object('item', private.item_json(i), 'venue', private.venue_json(v));

create function public.nearby_venues(
  city public.city, lat double precision, lng double precision,
  cuisine text default null, only_ids jsonb default null,
  skip integer default 0, take integer default 20
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  ids constant uuid[] := private.ids_in(only_ids);
begin
  return (
    with in_range as (
      select (venue).id, (venue).cuisines, distance_m from private.venues_in_range(city, lat, lng)
    ), wanted as not materialized (
      select id, distance_m from in_range
      where (cuisine is null or cuisine = any (cuisines))
        and (ids is null or id = any (ids))
    ), page as (
      select * from wanted
      order by distance_m, id offset greatest(skip, 0) limit private.page_size(take)
    )
    select json_build_object(
      'venues', array(
        select (select private.venue_json(v) from public.venues v where v.id = page.id)
        from page order by distance_m, id
      ),
      'total', (select count(*) from wanted),
      'cuisines', array(
        select distinct unnest(cuisines) from (select distinct cuisines from in_range) mix order by 1
      )
    )
  );
end $$;

create function public.venue_menu(venue_id uuid, max_items integer default null) returns json
language plpgsql stable security definer set search_path = '' as $$
begin
  return (
    select json_build_object(
      'venue', private.venue_json(v),
      'categories', array(
        select json_build_object('id', c.id, 'title', c.title, 'titleEn', c.title_en)
        from public.menu_categories c where c.venue_id = v.id order by c.sort, c.id
      ),
      'items', array(
        select private.item_json(item) from (
          select i as item
          from public.menu_items i
          join public.menu_categories c on (c.venue_id, c.id) = (i.venue_id, i.category_id)
          where i.venue_id = v.id
          order by c.sort, c.id, i.sort, i.name, i.id
          limit max_items
        ) in_order
      )
    )
    from public.venues v where v.id = venue_menu.venue_id
  );
end $$;
