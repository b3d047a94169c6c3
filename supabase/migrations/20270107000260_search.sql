-- One search over the venues, cuisines and dishes in range.

-- What a typed word may stand for: a word that it begins, whatever the ending; a menu's word for
-- the same thing; and, if it begins no word of the catalogue, a word one slip away.
create function private.readings_of(typed text) returns tsquery
language plpgsql stable set search_path = '' as $$
declare
  last_letter constant text := chr(1114111);
  stem text := regexp_replace(typed, '(?<=....)[аеиоуыьюяs]$|(?<=...)ы$', '');
  readings text[] := array(
    select quote_literal(stem) || ':*'
    union all
    select printed || ':*'
    from (values ('картош', 'картофел'), ('шаверм', 'шаурм'), ('шаурм', 'шаверм'), ('блинч', 'блин'))
      synonyms (spoken, printed)
    where starts_with(typed, spoken)
  );
begin
  if length(typed) >= 4 and not exists (
    select from private.spellings
    where spelling between typed and typed || last_letter and spelling = word
  ) then
    readings := readings || array(
      select distinct quote_literal(near.word)
      from private.spellings_of(typed) mine, lateral (
        select word from private.spellings
        -- Four letters are enough to go on when the word is also half-typed.
        where spelling between mine and mine || case when length(mine) >= 4 then last_letter else '' end
        order by spelling limit 30
      ) near
    );
  end if;
  return array_to_string(readings, ' | ')::tsquery;
end $$;

-- Whole words beat beginnings, which beat other endings and slips.
create function private.match_rank(words tsvector, whole tsquery, begun tsquery, meant tsquery)
returns integer
language sql immutable
return case when words @@ whole then 1 when words @@ begun then 2 when words @@ meant then 3 else 4 end;

create function private.is_open_at(v public.venues, moscow_time time) returns boolean
language sql immutable
return v.is_open and case
  when v.open_from < v.open_to then moscow_time >= v.open_from and moscow_time < v.open_to
  else moscow_time >= v.open_from or moscow_time < v.open_to
end;

create function public.search_catalogue(
  city public.city, lat double precision, lng double precision, query text
) returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  moscow_time constant time := (now() at time zone 'UTC' + interval '3 hours')::time;
  links constant text[] := '{и, с, со, в, на, из, and, with}';
  words constant text[] := private.words_of(left(query, 100));
  whole tsquery;
  begun tsquery;
  meant tsquery;
begin
  if length(query) > 100 then raise exception 'invalid_request' using detail = 'query'; end if;

  select string_agg(quote_literal(word), ' & ')::tsquery,
    string_agg(quote_literal(word) || ':*', ' & ')::tsquery,
    string_agg('(' || private.readings_of(word)::text || ')', ' & ')::tsquery
  into whole, begun, meant
  from unnest(words) word
  -- A linking word counts only when nothing else was typed.
  where word <> all (links) or words <@ links;

  return (
    with in_range as (
      select (venue).id, private.chain_of(venue) collate "C" as chain, distance_m,
        not private.is_open_at(venue, moscow_time) as closed,
        case when (venue).search_words @@ meant
          then private.match_rank((venue).search_words, whole, begun, meant) end as rank
      from private.venues_in_range(city, lat, lng)
    ), in_turn as (
      select *, row_number() over (partition by chain order by closed, distance_m, id) as turn
      from in_range order by turn, closed, distance_m
    ), menus as (
      -- Search stays flat by stopping at 30 menus or 150 dishes, each chain's best branch first.
      select * from in_turn
      where (select m.words @@ meant from private.menu_words m where m.venue_id = in_turn.id)
      order by turn, closed, distance_m limit 30
    ), matches as (
      select dish.*, chain, turn, closed, distance_m
      from menus, lateral (
        select i.id, i.name collate "C", length(i.search_words) as word_count,
          private.match_rank(i.search_words, whole, begun, meant) as rank
        from public.menu_items i
        join public.menu_categories c on (c.venue_id, c.id) = (i.venue_id, i.category_id)
        where i.venue_id = menus.id and i.available and (i.search_words || c.search_words) @@ meant
        order by rank, word_count, name limit 30
      ) dish
      order by turn, closed, distance_m limit 150
    ), dishes as (
      select distinct on (chain, name) * from matches order by chain, name, turn
    )
    select json_build_object(
      'venues', array(
        select (select private.venue_json(v) from public.venues v where v.id = best.id)
        from (select id from in_range where rank > 0 order by rank, distance_m, id limit 20) best
      ),
      'dishes', array(
        select (
          select private.dish_hit_json(i, v)
          from public.menu_items i join public.venues v on v.id = i.venue_id where i.id = best.id
        )
        from (select id from dishes order by rank, closed, word_count, distance_m, name limit 30) best
      )
    )
  );
end $$;
