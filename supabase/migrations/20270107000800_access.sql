-- Who may do what. Everything starts closed; customers write only through functions.

revoke all on all tables in schema public from public, anon, authenticated, service_role;
revoke all on all sequences in schema public from public, anon, authenticated, service_role;
revoke all on all functions in schema public from public, anon, authenticated;

alter table public.city_zones enable row level security;
alter table public.venues enable row level security;
alter table public.menu_categories enable row level security;
alter table public.menu_items enable row level security;
alter table public.promo_codes enable row level security;
alter table public.profiles enable row level security;
alter table public.addresses enable row level security;
alter table public.favourites enable row level security;
alter table public.orders enable row level security;
alter table public.courier_positions enable row level security;
alter table public.points_entries enable row level security;
alter table public.feedback enable row level security;

-- Everyone

grant select
  on public.city_zones, public.venues, public.menu_categories, public.menu_items, public.promo_codes
  to anon, authenticated;

create policy browse on public.city_zones for select using (true);
create policy browse on public.venues for select using (true);
create policy browse on public.menu_categories for select using (true);
create policy browse on public.menu_items for select using (true);
create policy browse_advertised on public.promo_codes for select
  using (advertised and private.is_live(promo_codes));

grant execute on function
  public.nearby_venues, public.search_catalogue, public.venue_menu, public.advertised_codes
  to anon, authenticated;

-- Customers

grant select
  on public.profiles, public.addresses, public.favourites, public.orders,
    public.courier_positions, public.points_entries, public.feedback
  to authenticated;

create policy read_own on public.profiles for select using (id = (select auth.uid()));
create policy read_own on public.addresses for select using (profile_id = (select auth.uid()));
create policy read_own on public.favourites for select using (profile_id = (select auth.uid()));
create policy read_own on public.orders for select using (profile_id = (select auth.uid()));
create policy read_own on public.points_entries for select using (profile_id = (select auth.uid()));
create policy read_own on public.feedback for select using (profile_id = (select auth.uid()));
create policy read_own_en_route on public.courier_positions for select using (
  order_id in (
    select id from public.orders where profile_id = (select auth.uid()) and status = 'en_route'
  )
);

grant execute on function
  public.my_profile, public.save_contact, public.delete_my_account, public.leave_feedback,
  public.my_addresses, public.save_addresses, public.remove_address,
  public.my_favourites, public.set_favourites, public.usual_dishes,
  public.order_facts, public.cancel_placed_order, public.track_order,
  public.find_order, public.open_orders, public.past_orders, public.points_history
  to authenticated;

-- The secret key: the back office, and place-order's commit

grant select on all tables in schema public to service_role;
grant insert, update, delete
  on public.city_zones, public.venues, public.menu_categories, public.menu_items, public.promo_codes
  to service_role;
grant insert, update (status, eta_at) on public.orders to service_role;
grant insert, delete on public.courier_positions to service_role;
grant execute on function public.commit_order to service_role;
