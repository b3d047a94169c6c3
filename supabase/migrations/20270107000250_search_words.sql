-- The words that search runs on, kept up to date as the catalogue is written.

-- Lower case, without accents or apostrophes, so "ё" is "е". Punctuation only separates words.
create function private.words_of(phrase text) returns text[]
language sql immutable
return array_remove(
  regexp_split_to_array(
    regexp_replace(normalize(lower(phrase), nfd), '[\u0300-\u036f''’]', '', 'g'),
    '[^[:alnum:]]+'
  ),
  ''
);

create function private.search_words(russian text, english text) returns tsvector
language sql immutable
return array_to_tsvector(private.words_of(russian || ' ' || coalesce(english, '')));

-- A cuisine is found by its key, and by the words listed here.
create function private.cuisine_words(cuisines text[]) returns tsvector
language sql immutable
return (
  select private.search_words(coalesce(string_agg(words, ' '), ''), string_agg(cuisine, ' '))
  from unnest(cuisines) cuisine
  left join (values
    ('russian', 'русская домашняя кухня'),
    ('japanese', 'японская кухня суши роллы sushi rolls'),
    ('burgers', 'бургеры и фастфуд фаст фуд fast food fastfood'),
    ('pizza', 'пицца пиццерия итальянская кухня pizzeria italian'),
    ('georgian', 'грузинская кавказская кухня'),
    ('uzbek', 'узбекская восточная кухня'),
    ('asian', 'азиатская паназиатская кухня азия вок wok'),
    ('healthy', 'здоровая полезная еда полезное зож food'),
    ('bakery', 'выпечка пекарня pastries'),
    ('sweets', 'десерты сладости сладкое кондитерская desserts'),
    ('coffee', 'кофе кофейня')
  ) wording (cuisine, words) using (cuisine)
);

alter table public.venues add column search_words tsvector
  generated always as (private.search_words(name, name_en) || private.cuisine_words(cuisines)) stored;
alter table public.menu_categories add column search_words tsvector
  generated always as (private.search_words(title, title_en)) stored;
alter table public.menu_items add column search_words tsvector
  generated always as (private.search_words(name, name_en)) stored;

-- Every word that a venue's menu has held. It tells search which menus are worth opening.
-- The wide tuple target keeps a usual menu's words uncompressed, in the row.
create table private.menu_words (
  venue_id uuid primary key references public.venues on delete cascade,
  words tsvector not null
) with (toast_tuple_target = 8160);

-- Two words are a slip apart (a letter missed, added, changed or swapped) if they share a spelling.
create table private.spellings (
  spelling text collate "C",
  word text collate "C",
  primary key (spelling, word)
);

-- The word itself, and the word with each letter left out.
create function private.spellings_of(word text) returns setof text
language sql immutable rows 8 as $$
  select overlay(word placing '' from place for 1) from generate_series(1, length(word) + 1) place
$$;

create function private.learn_words() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.spellings
  select private.spellings_of(seen.word), seen.word
  from (select distinct unnest(tsvector_to_array(search_words)) from written) seen (word)
  where not exists (
    select from private.spellings s where (s.spelling, s.word) = (seen.word, seen.word)
  )
  order by 1, 2
  on conflict do nothing;

  if tg_table_name <> 'venues' then
    insert into private.menu_words as known
    select venue_id, array_to_tsvector(array_agg(word))
    from written, unnest(tsvector_to_array(search_words)) word
    where not exists (
      select from private.menu_words m
      where m.venue_id = written.venue_id and m.words @@ quote_literal(word)::tsquery
    )
    group by venue_id
    on conflict (venue_id) do update set words = known.words || excluded.words;
  end if;
  return null;
end $$;

create trigger learn_new_words after insert on public.venues
  referencing new table as written execute function private.learn_words();
create trigger learn_changed_words after update on public.venues
  referencing new table as written execute function private.learn_words();
create trigger learn_new_words after insert on public.menu_categories
  referencing new table as written execute function private.learn_words();
create trigger learn_changed_words after update on public.menu_categories
  referencing new table as written execute function private.learn_words();
create trigger learn_new_words after insert on public.menu_items
  referencing new table as written execute function private.learn_words();
create trigger learn_changed_words after update on public.menu_items
  referencing new table as written execute function private.learn_words();
