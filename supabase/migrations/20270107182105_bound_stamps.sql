-- No stored stamp lies ahead of the server's clock, so a fast phone cannot outbid later edits.
-- fast_stamps keeps what such a phone claimed for a row's last versions, newest first, with null
-- for a version that was on time. Without it, a late or repeated request would count as a new edit.

create or replace function private.keep_newest() returns trigger
language plpgsql set search_path = '' as $$
declare
  moment constant timestamptz := date_trunc('milliseconds', clock_timestamp());
  claimed constant timestamptz := new.updated_at;
  -- Claims this close together come from clocks that are wrong alike, so they can be compared.
  reach constant interval := least(greatest(claimed, moment), moment + interval '1 hour') - moment;
  stamps constant text[] := '{updated_at, deleted_at, rev, fast_stamps}';
begin
  if claimed <= old.updated_at then return null; end if;

  -- A write that names the stored rev was made on that version, so it cannot be a late one.
  if new.rev <> old.rev and (case
    when claimed = old.fast_stamps[1] then
      to_jsonb(new) - stamps = to_jsonb(old) - stamps and (new.deleted_at is null) = (old.deleted_at is null)
    else exists (select from unnest(old.fast_stamps) as seen where seen between claimed and claimed + reach)
  end) then
    return null;
  end if;

  new.updated_at := least(claimed, greatest(moment, old.updated_at + interval '1 millisecond'));
  if new.deleted_at > new.updated_at then new.deleted_at := new.updated_at; end if;
  new.fast_stamps := case when claimed > new.updated_at or old.fast_stamps is not null
    then array_prepend(nullif(claimed, new.updated_at), old.fast_stamps[1:15]) end;
  return new;
end $$;

-- Fires after b_draw_rev, whose lock keeps the row from appearing between the look and the insert.
create function private.bound_first_stamp() returns trigger
language plpgsql set search_path = '' as $$
declare
  moment constant timestamptz := date_trunc('milliseconds', clock_timestamp());
  is_stored boolean;
begin
  new.fast_stamps := null;
  if date_trunc('milliseconds', new.updated_at) <= moment then return new; end if;

  -- An upsert of a stored row passes here first, and keep_newest needs its stamp as it was sent.
  execute format('select exists (select from public.%I where id = $1.id and %2$I = $1.%2$I)', tg_table_name, tg_argv[0])
    into is_stored using new;
  if is_stored then return new; end if;

  new.fast_stamps := array[new.updated_at];
  new.updated_at := moment;
  if new.deleted_at > moment then new.deleted_at := moment; end if;
  return new;
end $$;

do $$
declare
  synced text;
  owner_column text;
begin
  foreach synced in array array['goals', 'foods', 'meals', 'log_entries', 'favorites', 'alerts_sent'] loop
    owner_column := case when synced in ('foods', 'meals') then 'owner_id' else 'user_id' end;
    -- Rows that are already in the future draw a new rev, so that phones fetch their new stamp.
    execute format($sql$
      alter table public.%1$I add column fast_stamps timestamptz[];

      alter table public.%1$I disable trigger a_keep_newest;
      update public.%1$I
      set fast_stamps = array[updated_at], updated_at = now(),
        deleted_at = case when deleted_at > now() then now() else deleted_at end
      where %2$I is not null and updated_at > now();
      alter table public.%1$I enable trigger a_keep_newest;

      create trigger c_bound_first_stamp before insert on public.%1$I
        for each row when (new.%2$I is not null) execute function private.bound_first_stamp(%2$L);
    $sql$, synced, owner_column);
  end loop;
end $$;
