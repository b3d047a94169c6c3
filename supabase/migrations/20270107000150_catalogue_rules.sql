-- What a menu must look like to be stored, and the geometry that the other migrations share.

-- Helpers live here, out of the API's reach.
create schema private;

-- Strips exactly what JavaScript's trim() strips, so form, function and database count alike.
create function private.trimmed(typed text) returns text
language sql immutable
return btrim(typed, U&'\0009\000A\000B\000C\000D\0020\00A0\1680\2000\2001\2002\2003\2004\2005\2006'
                      '\2007\2008\2009\200A\2028\2029\202F\205F\3000\FEFF');

create function private.null_if_blank(typed text) returns text
language sql immutable
return nullif(private.trimmed(typed), '');

create function private.are_option_groups(groups jsonb, price integer) returns boolean
language sql immutable
return jsonb_typeof(groups) = 'array'
  and groups = jsonb_path_query_array(groups, '$[*] ? (
    @.id.type() == "string" && @.title.type() == "string" && @.required.type() == "boolean"
    && (!exists(@.titleEn) || @.titleEn.type() like_regex "string|null")
    && @.maxChoices.type() == "number" && @.maxChoices >= 1 && @.maxChoices.floor() == @.maxChoices
    && @.options.type() == "array" && @.options.size() > 0)')
  and (
    select count(*) = count(distinct option ->> 'id') filter (
        where option ->> 'id' = private.trimmed(option ->> 'id')
          and char_length(option ->> 'id') between 1 and 100
          and option @? '$ ? (
            @.id.type() == "string" && @.name.type() == "string"
            && (!exists(@.nameEn) || @.nameEn.type() like_regex "string|null")
            && (!exists(@.available) || @.available.type() like_regex "boolean|null")
            && @.priceDelta.type() == "number" && @.priceDelta.floor() == @.priceDelta)')
    from jsonb_path_query(groups, '$[*].options[*]') option
  )
  -- No choice of options may take the price below zero.
  and (
    select price + coalesce(sum(delta::numeric), 0) >= 0
    from jsonb_path_query(groups, '$[*].options[*].priceDelta ? (@.type() == "number" && @ < 0)') delta
  );

alter table public.menu_items add constraint option_groups_well_formed
  check (option_groups = '[]' or private.are_option_groups(option_groups, price));

-- In millionths of a degree: PostgreSQL's geometry treats anything under 1e-6 as zero, which in
-- whole degrees would blur a border by a city block.
create function private.plane_point(lat double precision, lng double precision) returns point
language sql immutable
return point(lng * 1e6, lat * 1e6);

create function private.outline_of(corners jsonb) returns polygon
language sql immutable
return (
  select string_agg(private.plane_point(lat, lng)::text, ',' order by place)::polygon
  from rows from (jsonb_to_recordset(corners) as (lat double precision, lng double precision))
    with ordinality corner (lat, lng, place)
);

alter table public.city_zones
  add column outline polygon generated always as (private.outline_of(polygon)) stored;

create function private.city_at(lat double precision, lng double precision) returns public.city
language plpgsql stable set search_path = '' as $$
begin
  return (
    select city from public.city_zones where outline @> private.plane_point(lat, lng) limit 1
  );
end $$;

create index venues_by_place on public.venues using gist (point(lng, lat));

-- On the same sphere as the domain's distanceM.
create function private.metres_between(
  from_lat double precision, from_lng double precision, to_lat double precision, to_lng double precision
) returns double precision
language sql immutable
return 2 * 6371000 * asin(least(1, sqrt(
  sin(radians(to_lat - from_lat) / 2) ^ 2
  + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
)));

-- The venues of a city within 7 km of a point.
create function private.venues_in_range(city public.city, lat double precision, lng double precision)
returns table (venue public.venues, distance_m double precision)
language sql stable as $$
  select v, distance.metres
  from public.venues v, lateral (select private.metres_between($2, $3, v.lat, v.lng)) distance (metres)
  -- 0.063 degrees of latitude is just over 7 km.
  where point(v.lng, v.lat) <@ box(
      point($3 - 0.063 / cos(radians($2)), $2 - 0.063),
      point($3 + 0.063 / cos(radians($2)), $2 + 0.063)
    )
    and v.city = $1
    and distance.metres <= 7000
$$;
