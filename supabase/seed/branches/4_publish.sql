-- Every branch becomes a venue with its own copy of its brand's menu.

insert into public.venues (
  id, city, brand, name, name_en, branch, cuisines, lat, lng,
  open_from, open_to, is_open, min_order, eta_min, eta_max
)
select
  seed.stable_id('venue', brand, branch), city, brand, name, name_en, branch, cuisines, lat, lng,
  coalesce(branches.open_from, brands.open_from), coalesce(branches.open_to, brands.open_to),
  is_open, min_order, eta_min, eta_max
from seed.branches
join seed.brands on brands.slug = branches.brand;

insert into public.menu_categories (id, venue_id, title, title_en, sort)
select
  seed.stable_id('category', brand, branch, title), seed.stable_id('venue', brand, branch),
  title, title_en, row_number() over (partition by brand, branch order by position)
from seed.branches
join seed.categories using (brand);

insert into public.menu_items (
  id, venue_id, category_id, name, name_en, description, description_en,
  weight_g, price, picture, available, option_groups, sort
)
select
  seed.stable_id('dish', brand, branch, name),
  seed.stable_id('venue', brand, branch),
  seed.stable_id('category', brand, branch, title),
  name, name_en, description, description_en, weight_g, price, picture,
  name_en <> all (sold_out),
  to_jsonb(array(select seed.option_group_json(id, sold_out) from unnest(option_groups) as id)),
  row_number() over (partition by brand, branch order by position, ordinality)
from seed.branches
join seed.categories using (brand)
cross join unnest(dishes) with ordinality;

drop schema seed cascade;
