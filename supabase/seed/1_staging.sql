-- The demo catalogue. Its brands, menus and branches are invented and model-written.
--
-- Files run in this order, each on its own:
--   *.sql           this staging schema, then the option groups that brands share
--   brands/*.sql    one file a brand, with its menu written once
--   branches/*.sql  where the brands cook; the last file gives each branch its own menu rows
--                   and drops the staging schema

create schema seed;

create type seed.option as (id text, name text, name_en text, price_delta integer);

-- In the order a brand's file writes it: a Russian line, then an English one.
create type seed.dish as (
  name text, description text, weight_g integer, price integer, picture text,
  name_en text, description_en text, option_groups text[]
);

create table seed.option_groups (
  id text primary key,
  title text not null,
  title_en text not null,
  required boolean not null,
  max_choices integer not null,
  options seed.option[] not null
);

create table seed.brands (
  slug text primary key,
  name text not null,
  name_en text not null,
  cuisines text[] not null,
  open_from time not null,
  open_to time not null,
  min_order integer not null,
  eta_min integer not null,
  eta_max integer not null
);

create table seed.categories (
  brand text references seed.brands,
  title text,
  title_en text not null,
  dishes seed.dish[] not null,
  position integer generated always as identity,
  primary key (brand, title)
);

create table seed.branches (
  city public.city not null,
  brand text references seed.brands,
  branch text,
  lat double precision not null,
  lng double precision not null,
  -- Null keeps the brand's hours.
  open_from time,
  open_to time,
  is_open boolean not null default true,
  -- English names of the dishes and options that this branch has run out of.
  sold_out text[] not null default '{}',
  primary key (brand, branch)
);

create type seed.place as (brand text, branch text, lat double precision, lng double precision);

create procedure seed.choose_one(id text, title text, title_en text, variadic options seed.option[])
language sql as $$
  insert into seed.option_groups values (id, title, title_en, true, 1, options)
$$;

create procedure seed.choose_up_to(
  max_choices integer, id text, title text, title_en text, variadic options seed.option[]
) language sql as $$
  insert into seed.option_groups values (id, title, title_en, false, max_choices, options)
$$;

create procedure seed.category(brand text, title text, title_en text, variadic dishes seed.dish[])
language sql as $$
  insert into seed.categories values (brand, title, title_en, dishes)
$$;

create procedure seed.branches_in(city public.city, variadic places seed.place[])
language sql as $$
  insert into seed.branches select city, place.* from unnest(places) as place
$$;

-- A version-4 UUID that depends only on its parts, so that a saved cart survives a reset.
create function seed.stable_id(variadic parts text[]) returns uuid
language sql stable as $$
  select overlay(overlay(md5(array_to_string(parts, '/')) placing '4' from 13) placing '8' from 17)::uuid
$$;

-- A named group as `menu_items.option_groups` holds it.
create function seed.option_group_json(group_id text, sold_out text[]) returns jsonb
language plpgsql stable as $$
declare
  named seed.option_groups;
begin
  select * into named from seed.option_groups where id = group_id;
  if not found then
    raise exception 'A dish names the option group "%", which no seed file defines', group_id;
  end if;

  return jsonb_build_object(
    'id', named.id, 'title', named.title, 'titleEn', named.title_en,
    'required', named.required, 'maxChoices', named.max_choices,
    'options', (
      select jsonb_agg(jsonb_strip_nulls(jsonb_build_object(
        'id', id, 'name', name, 'nameEn', name_en, 'priceDelta', price_delta,
        'available', case when name_en = any (sold_out) then false end
      )) order by ordinality)
      from unnest(named.options) with ordinality
    )
  );
end
$$;
