-- What anyone may browse: zones, venues and their menus.
-- Text is Russian; each `_en` column is its optional English twin.

create type public.city as enum ('moscow', 'spb');

create table public.city_zones (
  id uuid primary key default gen_random_uuid(),
  city public.city not null,
  polygon jsonb not null check (jsonb_array_length(polygon) >= 3)
);

create table public.venues (
  id uuid primary key default gen_random_uuid(),
  city public.city not null,
  -- Branches of one chain share a brand, which also picks the app's cover and mark.
  brand text,
  name text not null,
  name_en text,
  -- Tells a chain's branches apart: a street, a metro station or a district.
  branch text,
  cuisines text[] not null default '{}',
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  open_from time not null default '00:00',
  open_to time not null default '00:00',
  is_open boolean not null default true,
  min_order integer not null default 0 check (min_order >= 0),
  eta_min integer not null default 40 check (eta_min > 0),
  eta_max integer not null default 60,
  logo_url text,
  check (eta_max >= eta_min)
);

create table public.menu_categories (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references public.venues on delete cascade,
  title text not null,
  title_en text,
  sort integer not null default 0,
  unique (venue_id, id)
);

create table public.menu_items (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references public.venues on delete cascade,
  category_id uuid not null,
  name text not null,
  name_en text,
  description text,
  description_en text,
  weight_g integer check (weight_g > 0),
  price integer not null check (price >= 0),
  photo_url text,
  -- The app's own illustration, shown when there is no photo.
  picture text,
  available boolean not null default true,
  option_groups jsonb not null default '[]',
  sort integer not null default 0,
  foreign key (venue_id, category_id) references public.menu_categories (venue_id, id) on delete cascade
);
