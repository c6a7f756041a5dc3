-- A refresh now builds the whole catalog as a draft, and publishes it only if it loses little.
-- catalog_runs gets a row when publishing begins, so a run that stops earlier leaves no trace on phones.
delete from public.catalog_runs where finished_at is null and step = '{}';
alter table public.catalog_runs drop column step;

create or replace function private.catalog_extent() returns text
language sql stable set search_path = '' as $$
  select case when count(finished_at) > 0 then 'whole' when count(*) > 0 then 'partial' else 'starter' end
  from public.catalog_runs
$$;

-- An unfinished run has no draft, so it starts again.
truncate public.catalog_staging;
drop view public.catalog_staged;
alter table public.catalog_staging drop column is_recipe, drop column is_meal;

-- Where USDA lists two versions of one food, the later one counts.
create view public.catalog_staged with (security_invoker = true) as
  select * from public.catalog_staging staged
  where not exists (
    select from public.catalog_staging later where later.id = staged.id and later.fdc_id > staged.fdc_id
  );

-- With the catalog's own checks, so that nothing can be refused halfway through publishing.
create table public.catalog_draft_foods (like public.foods including defaults including constraints, primary key (id));
create table public.catalog_draft_meals (like public.meals including defaults including constraints, primary key (id));

-- The one run under way: where it stands, and who is taking its steps.
create table public.catalog_progress (
  only_row boolean primary key default true check (only_row),
  step jsonb not null default '{}',
  runner uuid,
  heard_at timestamptz not null default now()
);

alter table public.catalog_draft_foods enable row level security;
alter table public.catalog_draft_meals enable row level security;
alter table public.catalog_progress enable row level security;
revoke all on public.catalog_staged, public.catalog_draft_foods, public.catalog_draft_meals, public.catalog_progress
  from anon, authenticated;
grant all on public.catalog_staged, public.catalog_draft_foods, public.catalog_draft_meals, public.catalog_progress
  to service_role;

-- Gives the run, if there is one. It is the caller's unless another runner was heard from lately.
create function public.claim_catalog_run(caller uuid, may_start boolean, silence_seconds integer) returns jsonb
language plpgsql set search_path = '' as $$
begin
  insert into public.catalog_progress (runner) select caller where may_start on conflict do nothing;
  if found then truncate public.catalog_staging, public.catalog_draft_foods, public.catalog_draft_meals; end if;

  update public.catalog_progress set runner = caller, heard_at = now()
  where coalesce(runner, caller) = caller or heard_at < now() - make_interval(secs => silence_seconds);
  return (select to_jsonb(run) from public.catalog_progress run);
end $$;

create function public.hold_catalog_run(caller uuid) returns void
language sql set search_path = '' as $$
  update public.catalog_progress set heard_at = now() where runner = caller
$$;

-- False, and nothing happens, when the run is no longer the caller's.
create function public.end_catalog_run(caller uuid) returns boolean
language plpgsql set search_path = '' as $$
begin
  delete from public.catalog_progress where runner = caller;
  if not found then return false; end if;
  truncate public.catalog_staging, public.catalog_draft_foods, public.catalog_draft_meals;
  return true;
end $$;

create function public.add_to_catalog_draft(batch jsonb) returns void
language sql set search_path = '' as $$
  insert into public.catalog_draft_foods (
    id, source, fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    category, recipe, recipe_uses
  )
  select id, 'usda', fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    category, recipe, recipe_uses
  from jsonb_populate_recordset(null::public.foods, batch -> 'foods')
  on conflict do nothing;

  insert into public.catalog_draft_meals (
    id, is_preset, fdc_id, name, components, is_drink, serving_g, serving_label, portions, density
  )
  select id, true, fdc_id, name, components, is_drink, serving_g, serving_label, portions, density
  from jsonb_populate_recordset(null::public.meals, batch -> 'meals')
  on conflict do nothing;
$$;

-- By data type and subject: how many foods have it in the catalog, how many of them would lose it, and how
-- many have it in full in the draft. A food has a subject in full (2), in part (1) or not at all (0).
-- In part is a value of zero, or a recipe's salt alone. Compiling this query takes as long as running it.
create function public.compare_catalog_draft() returns jsonb
language sql stable set search_path = '' set jit = off as $$
  with sides as (
    select false as is_draft, id, per100, portions, recipe, is_drink,
      id in (select id from public.meals where owner_id is null and deleted_at is null) as is_meal
    from public.foods where owner_id is null and deleted_at is null
    union all
    select true, id, per100, portions, recipe, is_drink, id in (select id from public.catalog_draft_meals)
    from public.catalog_draft_foods
  ), graded as (
    select is_draft, id, jsonb_build_object(
      'foods', 2,
      'meals', 2 * is_meal::integer,
      'drinks', 2 * is_drink::integer,
      'portions', 2 * (portions <> '[]')::integer,
      'recipes', case jsonb_typeof(recipe) when 'array' then least(jsonb_array_length(recipe), 2) else 0 end
    ) || (
      select jsonb_object_agg(key, case value when 'null' then 0 when '0' then 1 else 2 end) from jsonb_each(per100)
    ) as grades
    from sides
  ), pairs as (
    select split_part(id, '-', 1) as prefix, subject,
      coalesce((live.grades -> subject)::integer, 0) as was,
      coalesce((draft.grades -> subject)::integer, 0) as would_be
    from (select id, grades from graded where not is_draft) live
      full join (select id, grades from graded where is_draft) draft using (id),
      jsonb_object_keys(coalesce(live.grades, draft.grades)) as subject
  ), counts as (
    select prefix, subject, count(*) filter (where was > 0) as held,
      count(*) filter (where would_be < was) as lost, count(*) filter (where would_be = 2) as drafted
    from pairs group by prefix, subject
  )
  select jsonb_build_object(
    'isFirst', not exists (select from public.catalog_runs where finished_at is not null),
    'counts', (select coalesce(jsonb_agg(counts), '[]') from counts)
  )
$$;

create or replace function public.publish_meals(batch jsonb, run_version integer) returns void
language sql set search_path = '' as $$
  insert into public.meals as stored (
    id, is_preset, fdc_id, name, components, is_drink, serving_g, serving_label, portions, density, catalog_version
  )
  select id, true, fdc_id, name, components, is_drink, serving_g, serving_label, portions, density, run_version
  from jsonb_populate_recordset(null::public.meals, batch -> 'rows')
  on conflict (id) do update set
    fdc_id = excluded.fdc_id, name = excluded.name, components = excluded.components, is_drink = excluded.is_drink,
    serving_g = excluded.serving_g, serving_label = excluded.serving_label, portions = excluded.portions,
    density = excluded.density, catalog_version = run_version, updated_at = now(), deleted_at = null
  where to_jsonb(stored) - '{catalog_version,updated_at,rev}'::text[]
    <> to_jsonb(excluded) - '{catalog_version,updated_at,rev}'::text[]
$$;

-- Gives how many it published. The starter list is version 1.
create function public.publish_draft_foods(done integer, most integer) returns integer
language plpgsql set search_path = '' as $$
declare
  batch constant jsonb := (
    select coalesce(jsonb_agg(food order by id), '[]')
    from (select * from public.catalog_draft_foods order by id offset done limit most) food
  );
begin
  insert into public.catalog_runs (version)
  select coalesce(max(version), 1) + 1 from public.catalog_runs having count(*) = count(finished_at);
  perform public.publish_foods(jsonb_build_object('rows', batch), (select max(version) from public.catalog_runs), false);
  return jsonb_array_length(batch);
end $$;

drop function public.finish_catalog_run;

-- Meals follow the foods that they name. What USDA dropped is hidden, never deleted: favorites and own
-- meals still point at it.
create function public.finish_catalog_run(caller uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  run_version integer;
begin
  -- A repeated call would find the draft empty, and must not hide everything.
  perform from public.catalog_progress where runner = caller for update;
  if not found then return null; end if;

  update public.catalog_runs set finished_at = now() where finished_at is null returning version into strict run_version;
  perform public.publish_meals(jsonb_build_object('rows', coalesce(jsonb_agg(meal order by id), '[]')), run_version)
  from public.catalog_draft_meals meal;
  update public.foods set deleted_at = now(), updated_at = now(), catalog_version = run_version
  where owner_id is null and deleted_at is null and id not in (select id from public.catalog_draft_foods);
  update public.meals set deleted_at = now(), updated_at = now(), catalog_version = run_version
  where owner_id is null and deleted_at is null and id not in (select id from public.catalog_draft_meals);
  perform public.end_catalog_run(caller);

  return jsonb_build_object(
    'version', run_version,
    'foods', (select count(*) from public.foods where owner_id is null and deleted_at is null),
    'meals', (select count(*) from public.meals where owner_id is null and deleted_at is null),
    'changed', (select count(*) from public.foods where owner_id is null and catalog_version = run_version)
      + (select count(*) from public.meals where owner_id is null and catalog_version = run_version)
  );
end $$;

revoke execute on function public.claim_catalog_run, public.hold_catalog_run, public.end_catalog_run,
  public.add_to_catalog_draft, public.compare_catalog_draft, public.publish_draft_foods, public.finish_catalog_run
  from public, anon, authenticated;
grant execute on function public.claim_catalog_run, public.hold_catalog_run, public.end_catalog_run,
  public.add_to_catalog_draft, public.compare_catalog_draft, public.publish_draft_foods, public.finish_catalog_run
  to service_role;
