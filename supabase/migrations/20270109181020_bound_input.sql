-- Limits on what a user writes. They are triggers and not constraints, because a row that was stored before
-- them must stay editable. Phones show each message as it is, after "The server refused it:".

create function private.all_match(items jsonb, shape jsonpath) returns boolean
language plpgsql immutable set search_path = '' as $$
begin
  if items is null or items = '[]' then return true; end if;
  if jsonb_typeof(items) <> 'array' then return false; end if;
  return not exists (
    select from jsonb_array_elements(items) as item
    where jsonb_typeof(item) <> 'object' or (item @@ shape) is not true
      or (item ? 'listed' and not private.are_nutrients(item -> 'listed'))
  );
end $$;

-- What the app's schemas ask of these columns beyond the tables' own checks. "!(a != b)" holds for an absent
-- key, and so marks an optional one. Keys that the app does not know are free, as it passes over them.
create function private.is_readable(fields jsonb) returns boolean
language plpgsql immutable set search_path = '' as $$
declare
  part constant jsonpath := '
    $.grams.type() == "number" && $.fluidShare.type() == "number"
    && ($.density.type() == "null" || $.density.type() == "number" && $.density > 0)
    && ($.fdcId.type() == "null" || $.fdcId.type() == "number")
    && $.source.type() == "string" && ($.source == "usda" || $.source == "custom" || $.source == "fluid")
    && !($.foodId.type() != "string" || $.dishId.type() != "string" || $.withoutSalt.type() != "boolean")
    && !($.saltShare.type() != "number" || $.saltShare <= 0)';
  component constant jsonpath := '
    $.grams.type() == "number" && $.fluidShare.type() == "number"
    && !($.dishId.type() != "string" || $.withoutSalt.type() != "boolean" || $.isPlainFluid.type() != "boolean")
    && !($.addedGrams.type() != "number" || $.addedGrams <= 0)
    && (!exists($.unit) || $.unit.type() == "object" && $.unit.label.type() == "string"
      && $.unit.grams.type() == "number" && $.unit.grams > 0
      && $.unit.kind.type() == "string" && ($.unit.kind == "g" || $.unit.kind == "mL" || $.unit.kind == "serving"))';
  portion constant jsonpath := '$.label.type() == "string" && $.grams.type() == "number" && $.grams > 0';
  name text;
begin
  -- JSON has NaN and infinity only as text.
  foreach name in array '{density, grams, unit_grams, serving_g}'::text[] loop
    if jsonb_typeof(fields -> name) = 'string' then return false; end if;
  end loop;
  foreach name in array '{date, effective_from, created_at, updated_at, deleted_at}'::text[] loop
    if fields ->> name !~ '^\d{4}-[-+:.T\d]+$' then return false; end if;
  end loop;
  return private.all_match(fields -> 'parts', part) and private.all_match(fields -> 'left_out', part)
    and private.all_match(fields -> 'components', component) and private.all_match(fields -> 'portions', portion);
end $$;

create function private.overlong_text_bytes(fields jsonb) returns bigint
language plpgsql immutable set search_path = '' as $$
begin
  return (
    select coalesce(sum(octet_length(words::text)), 0)
    from jsonb_path_query(fields, 'strict $.** ? (@.type() == "string")') as words
    where char_length(words #>> '{}') > 500
  );
end $$;

-- Why these columns are refused, or null. Each check makes the next one cheap: 1e100000 is a few bytes
-- until it is written out.
create function private.fault_in(fields jsonb, spared_bytes bigint default 0) returns text
language plpgsql immutable set search_path = '' as $$
declare
  unreadable constant text := 'It holds a value that the app could not read.';
  overlong bigint;
begin
  if fields @? 'strict $.**{9}' then return 'Its data is nested more than 8 levels deep.'; end if;
  if exists (
    select from jsonb_path_query(fields, 'strict $.** ? (@.type() == "number")') as number
    where scale(number::numeric) > 400
      or (number <> '0' and abs(number::numeric) not between 5e-324 and 1.7976931348623157e308)
  ) then
    return unreadable;
  end if;
  overlong := private.overlong_text_bytes(fields);
  return case
    when overlong > spared_bytes then 'It holds a text of more than 500 characters.'
    when octet_length(fields::text) - overlong > 300000 then 'It is larger than 300 KB.'
    when not private.is_readable(fields) then unreadable
  end;
end $$;

create function private.bound_row() returns trigger
language plpgsql set search_path = '' as $$
declare
  -- In memory, a row within the size limit is far below this. A larger one is not even looked into.
  hopeless_bytes constant integer := 1000000;
  fault text := 'It is larger than 300 KB.';
  stored jsonb;
begin
  if pg_column_size(new) <= hopeless_bytes then fault := private.fault_in(to_jsonb(new)); end if;
  if fault is null then return new; end if;

  -- A row from before the limits may keep what it has, but not grow. An upsert has no `old` to tell by.
  execute format('select to_jsonb(kept) from public.%I kept where id = $1.id and %2$I = $1.%2$I', tg_table_name, tg_argv[0])
    into stored using new;
  if private.fault_in(stored) is not null and pg_column_size(new) <= pg_column_size(stored) + hopeless_bytes then
    select private.fault_in(jsonb_object_agg(key, value), private.overlong_text_bytes(jsonb_object_agg(key, stored -> key)))
    into fault from jsonb_each(to_jsonb(new)) where value <> stored -> key;
  end if;
  if fault is null then return new; end if;
  raise check_violation using message = fault;
end $$;

-- Counts as it goes, so that a huge request is refused before most of its rows are written.
create function private.bound_request() returns trigger
language plpgsql set search_path = '' as $$
declare
  -- An upsert of a stored row passes here twice, once for each operation.
  counter constant text := 'limits.rows_to_' || tg_op;
  sent constant integer := coalesce(nullif(current_setting(counter, true), ''), '0')::integer + 1;
begin
  if sent > 5000 then raise check_violation using message = 'One request can write at most 5,000 rows.'; end if;
  perform set_config(counter, sent::text, true);
  return new;
end $$;

-- Kept up by triggers, so that no push has to count an account's history.
create table private.row_counts (
  user_id uuid not null references auth.users (id) on delete cascade,
  table_name text not null,
  stored bigint not null,
  primary key (user_id, table_name)
);

alter table private.row_counts enable row level security;

-- Only new rows arrive here, so a full account can still edit and delete.
create function private.count_added_rows() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  most constant integer := tg_argv[1];
  fullest bigint;
begin
  execute format($sql$
    with counted as (
      insert into private.row_counts as counts
      select %1$I, $1, count(*) from added where %1$I is not null group by 1
      on conflict (user_id, table_name) do update set stored = counts.stored + excluded.stored
      returning stored
    )
    select max(stored) from counted
  $sql$, tg_argv[0]) into fullest using tg_table_name::text;

  if fullest > most and current_setting('role') = 'authenticated' then
    raise check_violation
      using message = format('An account can hold at most %s %s.', to_char(most, 'FM9,999,999'), tg_argv[2]);
  end if;
  return null;
end $$;

-- Users cannot remove rows, but a maintainer can, and that gives the room back.
create function private.count_removed_rows() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  execute format($sql$
    update private.row_counts set stored = stored - gone
    from (select %I as account, count(*) as gone from removed group by 1) as accounts
    where user_id = account and table_name = $1
  $sql$, tg_argv[0]) using tg_table_name::text;
  return null;
end $$;

do $$
declare
  synced record;
begin
  for synced in select * from (values
    ('goals', 'user_id', 20000, 'days with a change of goals'),
    ('foods', 'owner_id', 20000, 'custom foods'),
    ('meals', 'owner_id', 20000, 'custom meals'),
    ('favorites', 'user_id', 20000, 'favorites'),
    ('alerts_sent', 'user_id', 100000, 'goal alerts'),
    ('log_entries', 'user_id', 500000, 'entries')
  ) as limits (name, owner_column, most, noun) loop
    -- The a_bound triggers sort first, so they see a row as it was sent.
    execute format($sql$
      create trigger a_bound_request before insert or update on public.%1$I
        for each row when (current_user = 'authenticated') execute function private.bound_request();
      create trigger a_bound_row before insert or update on public.%1$I
        for each row when (current_user = 'authenticated') execute function private.bound_row(%2$L);
      create trigger count_added_rows after insert on public.%1$I referencing new table as added
        for each statement execute function private.count_added_rows(%2$L, %3$L, %4$L);
      create trigger count_removed_rows after delete on public.%1$I referencing old table as removed
        for each statement execute function private.count_removed_rows(%2$L);

      insert into private.row_counts select %2$I, %1$L, count(*) from public.%1$I where %2$I is not null group by 1;
    $sql$, synced.name, synced.owner_column, synced.most, synced.noun || ', counting deleted ones');
  end loop;
end $$;

-- Each edit leaves a row there.
create trigger count_added_rows after insert on private.replaced_revs referencing new table as added
  for each statement execute function private.count_added_rows('user_id', '5000000', 'edits');
insert into private.row_counts select user_id, 'replaced_revs', count(*) from private.replaced_revs group by 1;
