alter table public.users enable row level security;
alter table public.goals enable row level security;
alter table public.foods enable row level security;
alter table public.meals enable row level security;
alter table public.log_entries enable row level security;
alter table public.favorites enable row level security;
alter table public.alerts_sent enable row level security;
alter table public.purchases enable row level security;

revoke all on all tables in schema public from anon, authenticated;
grant all on all tables in schema public to service_role;
grant select on public.foods, public.meals to anon;
grant select on public.users, public.purchases to authenticated;
-- No delete: a deletion is a row with deleted_at set, so that it reaches other phones.
grant select, insert, update
  on public.goals, public.foods, public.meals, public.log_entries, public.favorites, public.alerts_sent
  to authenticated;

create policy read_own on public.users for select to authenticated using (id = (select auth.uid()));
create policy read_own on public.purchases for select to authenticated using (user_id = (select auth.uid()));
create policy read_catalog on public.foods for select to anon, authenticated using (owner_id is null);
create policy read_catalog on public.meals for select to anon, authenticated using (owner_id is null);

-- With no separate check, the same condition guards written rows.
create policy own_rows on public.foods for all to authenticated using (owner_id = (select auth.uid()));
create policy own_rows on public.meals for all to authenticated using (owner_id = (select auth.uid()));
create policy own_rows on public.goals for all to authenticated using (user_id = (select auth.uid()));
create policy own_rows on public.log_entries for all to authenticated using (user_id = (select auth.uid()));
create policy own_rows on public.favorites for all to authenticated using (user_id = (select auth.uid()));
create policy own_rows on public.alerts_sent for all to authenticated using (user_id = (select auth.uid()));
