-- Promo codes, and the limit on guessing them.

create table public.promo_codes (
  code text primary key check (char_length(code) between 1 and 40),
  percent integer not null check (percent between 1 and 100),
  first_order_only boolean not null default false,
  valid_until timestamptz(3) check (isfinite(valid_until)),
  active boolean not null default true,
  -- Shown to everyone. Any other code has to be known.
  advertised boolean not null default false
);

-- Stored the way a typed code is compared: in capitals, without spaces.
create function private.tidy_code() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.code := upper(regexp_replace(new.code, '\s', '', 'g'));
  return new;
end $$;

create trigger tidy_code before insert or update of code on public.promo_codes
  for each row execute function private.tidy_code();

insert into public.promo_codes (code, percent, first_order_only, advertised)
values ('FIRST10', 10, true, true);

create function private.is_live(p public.promo_codes) returns boolean
language sql stable
return p.active and (p.valid_until is null or p.valid_until >= now());

create function private.promo_json(p public.promo_codes) returns json
language sql stable
return json_build_object(
  'code', p.code, 'percent', p.percent, 'firstOrderOnly', p.first_order_only,
  'validUntil', p.valid_until, 'active', p.active
);

create index advertised_promo_codes on public.promo_codes (code) where advertised;

create function public.advertised_codes() returns json
language sql stable security definer set search_path = ''
return to_json(array(
  select private.promo_json(p) from public.promo_codes p
  where p.advertised and private.is_live(p) order by p.code
));

create table private.wrong_codes (
  profile_id uuid references public.profiles on delete cascade,
  code text,
  tried_at timestamptz not null default now(),
  primary key (profile_id, code)
);

-- A wrong code counts once, however often checkout asks about it. Past the limit a right code is
-- refused too, or the refusal itself would tell right from wrong.
create function private.count_code_attempt(customer uuid, tried text) returns void
language plpgsql set search_path = '' as $$
begin
  if exists (select from public.promo_codes where code = tried and advertised) then return; end if;

  perform private.lock_customer(customer);
  delete from private.wrong_codes where profile_id = customer and tried_at < now() - interval '1 hour';
  if (select count(*) from private.wrong_codes where profile_id = customer) >= 20 then
    raise exception 'too_many_promo_attempts';
  end if;
  if not exists (select from public.promo_codes p where code = tried and private.is_live(p)) then
    insert into private.wrong_codes values (customer, left(tried, 40)) on conflict do nothing;
  end if;
end $$;
