-- A customer's own profile and feedback.

create function private.first_order_code_holder(customer uuid) returns bigint
language plpgsql stable set search_path = '' as $$
begin
  return (
    select number from public.orders
    where profile_id = customer and holds_first_order_code and private.is_under_way(status)
  );
end $$;

create function public.my_profile() returns json
language plpgsql stable security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  return (
    select json_build_object(
      'id', id, 'displayName', display_name, 'phone', phone, 'pointsBalance', points_balance,
      'firstOrderUsed', first_order_used,
      'firstOrderCodeHeldBy', private.first_order_code_holder(id)
    )
    from public.profiles where id = customer
  );
end $$;

create function public.save_contact(display_name text, phone text) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.customer_id();
begin
  update public.profiles
  set display_name = private.null_if_blank(save_contact.display_name),
    phone = private.null_if_blank(save_contact.phone)
  where id = customer;
  return public.my_profile();
end $$;

create table public.feedback (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references public.profiles on delete cascade,
  order_id uuid references public.orders,
  text text not null check (char_length(private.trimmed(text)) between 10 and 2000),
  created_at timestamptz(3) not null default now()
);

create index feedback_by_customer on public.feedback (profile_id, created_at);

create function public.leave_feedback(message text, order_id uuid default null) returns json
language plpgsql security definer set search_path = '' as $$
declare
  customer uuid := private.lock_customer(auth.uid());
  saved public.feedback;
begin
  if order_id is not null and public.find_order(order_id) is null then
    raise exception 'order_not_found';
  end if;
  if (
    select count(*) from public.feedback
    where profile_id = customer and created_at > now() - interval '1 hour'
  ) >= 10 then
    raise exception 'too_much_feedback';
  end if;

  insert into public.feedback (profile_id, order_id, text)
  values (customer, order_id, private.trimmed(message))
  returning * into saved;
  return json_build_object(
    'id', saved.id, 'profileId', saved.profile_id, 'orderId', saved.order_id,
    'text', saved.text, 'createdAt', saved.created_at
  );
end $$;
