-- A restore winds a sequence back, but not the clock. So a rev is never below the clock's microseconds:
-- none is given out twice, and whatever is written after a restore lies above every phone's cursors.
create or replace function private.draw_rev() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  account uuid;
  moment bigint;
begin
  if tg_table_name in ('foods', 'meals') then account := new.owner_id; else account := new.user_id; end if;
  -- The lock makes an account's revs commit in order, so a pull never steps over a late commit.
  perform pg_advisory_xact_lock(hashtextextended(coalesce(account::text, 'catalog'), 0));
  moment := extract(epoch from clock_timestamp()) * 1000000;
  new.rev := nextval('private.rev');
  if new.rev < moment then new.rev := setval('private.rev', moment); end if;
  return new;
end $$;

-- With the stored rows, these are all the revs that this database gave an account. Any other was lost.
create table private.replaced_revs (
  user_id uuid not null references auth.users (id) on delete cascade,
  rev bigint not null,
  primary key (user_id, rev)
);

alter table private.replaced_revs enable row level security;
grant select on private.replaced_revs to authenticated;
create policy read_own on private.replaced_revs for select to authenticated using (user_id = (select auth.uid()));

create function private.note_replaced_rev() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  account uuid;
begin
  if tg_table_name in ('foods', 'meals') then account := old.owner_id; else account := old.user_id; end if;
  insert into private.replaced_revs values (account, old.rev) on conflict do nothing;
  return null;
end $$;

do $$
declare
  synced text;
begin
  foreach synced in array array['goals', 'foods', 'meals', 'log_entries', 'favorites', 'alerts_sent'] loop
    execute format(
      'create trigger note_replaced_rev after update on public.%I for each row %s execute function private.note_replaced_rev()',
      synced, case when synced in ('foods', 'meals') then 'when (old.owner_id is not null)' else '' end
    );
  end loop;
end $$;

-- Null when this database gave the account every rev in `seen`. Otherwise the last rev before the loss.
create function private.lost_after(account uuid, seen bigint[]) returns bigint
language plpgsql stable set search_path = '' as $$
declare
  wanted bigint;
  kept bigint;
begin
  for wanted in select distinct unnest(seen) order by 1 loop
    kept := greatest(
      0,
      (select max(rev) from public.goals where user_id = account and rev <= wanted),
      (select max(rev) from public.foods where owner_id = account and rev <= wanted),
      (select max(rev) from public.meals where owner_id = account and rev <= wanted),
      (select max(rev) from public.favorites where user_id = account and rev <= wanted),
      (select max(rev) from public.log_entries where user_id = account and rev <= wanted),
      (select max(rev) from public.alerts_sent where user_id = account and rev <= wanted),
      (select max(rev) from private.replaced_revs where user_id = account and rev <= wanted)
    );
    if kept < wanted then return kept; end if;
  end loop;
  return null;
end $$;

-- A signed-out phone asks this before it removes its copy. It needs no session, since a restore ends
-- sessions too. It gives no row, and all that it tells a holder of the id is that the account exists.
create function public.has_lost_changes(account uuid, seen bigint[]) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.users where id = account and private.lost_after(account, seen) is not null)
$$;

revoke execute on function public.has_lost_changes from public;
grant execute on function public.has_lost_changes to anon, authenticated;

create function private.catalog_extent() returns text
language sql stable set search_path = '' as $$
  select case when count(finished_at) > 0 then 'whole' when bool_or(step <> '{}') then 'partial' else 'starter' end
  from public.catalog_runs
$$;

-- The new arguments have defaults, so a call with the first three is answered as before.
drop function public.pull_changes;

-- One page across all tables. Row-level security applies, as it runs with the caller's rights.
create function public.pull_changes(
  account uuid, cursors jsonb, only_day text default null, page_size integer default 250, seen bigint[] default '{}'
) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  room integer := least(greatest(page_size, 1), 1000);
  synced text;
  page jsonb;
  pages jsonb := '{}';
begin
  foreach synced in array array['goals', 'foods', 'meals', 'favorites', 'log_entries', 'alerts_sent'] loop
    execute format(
      'select coalesce(jsonb_agg(changed order by rev), ''[]'') from '
      '(select * from public.%I where %I = $1 and rev > $2 %s order by rev limit $3) changed',
      synced,
      case when synced in ('foods', 'meals') then 'owner_id' else 'user_id' end,
      case when only_day is not null and synced in ('log_entries', 'alerts_sent') then 'and date = $4' else '' end
    ) into page using account, coalesce((cursors ->> synced)::bigint, 0), room, only_day::date;
    pages := pages || jsonb_build_object(synced, page);
    room := room - jsonb_array_length(page);
  end loop;

  return jsonb_build_object(
    'rows', pages,
    'hasMore', room = 0,
    'lostAfter', private.lost_after(account, seen),
    'plan', (
      select jsonb_build_object('premium', premium, 'premiumExpiresAt', premium_expires_at)
      from public.users where id = account
    ),
    'catalog', jsonb_build_object(
      'foods', (select coalesce(max(rev), 0) from public.foods where owner_id is null),
      'meals', (select coalesce(max(rev), 0) from public.meals where owner_id is null),
      'extent', private.catalog_extent()
    )
  );
end $$;

revoke execute on function public.pull_changes from public, anon;
grant execute on function public.pull_changes to authenticated;
