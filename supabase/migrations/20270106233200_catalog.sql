-- A refresh keeps its place here, so that a stopped one resumes.
create table public.catalog_runs (
  version integer primary key,
  step jsonb not null,
  finished_at timestamptz
);

-- USDA's records wait here until their portions arrive, so that a rerun compares whole foods.
create table public.catalog_staging (
  fdc_id integer primary key,
  id text not null,
  data_type text not null,
  is_recipe boolean not null,
  is_meal boolean not null default false,
  record jsonb not null
);

create index catalog_staging_by_id on public.catalog_staging (id, fdc_id);

-- Where USDA lists two versions of one food, the later one counts.
create view public.catalog_staged with (security_invoker = true) as
  select * from public.catalog_staging staged
  where not exists (
    select from public.catalog_staging later where later.id = staged.id and later.fdc_id > staged.fdc_id
  );

alter table public.catalog_runs enable row level security;
alter table public.catalog_staging enable row level security;
revoke all on public.catalog_runs, public.catalog_staging, public.catalog_staged from anon, authenticated;
grant all on public.catalog_runs, public.catalog_staging, public.catalog_staged to service_role;
grant select on public.catalog_runs to authenticated;
create policy read_progress on public.catalog_runs for select to authenticated using (true);

create function public.publish_foods(batch jsonb, run_version integer, only_new boolean) returns void
language sql set search_path = '' as $$
  insert into public.foods as stored (
    id, source, fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    catalog_version
  )
  select id, 'usda', fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    run_version
  from jsonb_populate_recordset(null::public.foods, batch -> 'rows')
  on conflict (id) do update set
    fdc_id = excluded.fdc_id, name = excluded.name, aliases = excluded.aliases, food_group = excluded.food_group,
    per100 = excluded.per100, serving_g = excluded.serving_g, serving_label = excluded.serving_label,
    portions = excluded.portions, is_drink = excluded.is_drink, density = excluded.density,
    catalog_version = run_version, updated_at = now(), deleted_at = null
  where not only_new
    and to_jsonb(stored) - '{catalog_version,updated_at,rev}'::text[]
      <> to_jsonb(excluded) - '{catalog_version,updated_at,rev}'::text[]
$$;

create function public.publish_meals(batch jsonb, run_version integer) returns void
language sql set search_path = '' as $$
  update public.catalog_staging set is_meal = true
  where id in (select meal ->> 'id' from jsonb_array_elements(batch -> 'rows') as meal);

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
    <> to_jsonb(excluded) - '{catalog_version,updated_at,rev}'::text[];
$$;

-- What USDA dropped is hidden, never deleted: favorites and own meals still point at it.
create function public.finish_catalog_run(run_version integer) returns jsonb
language plpgsql set search_path = '' as $$
begin
  update public.catalog_runs set finished_at = now() where version = run_version and finished_at is null;
  -- A repeated call finds the staging table empty, and must not hide everything.
  if found then
    update public.foods set deleted_at = now(), updated_at = now(), catalog_version = run_version
    where owner_id is null and deleted_at is null
      and not exists (select from public.catalog_staging staged where staged.id = foods.id);
    update public.meals set deleted_at = now(), updated_at = now(), catalog_version = run_version
    where owner_id is null and deleted_at is null
      and not exists (select from public.catalog_staging staged where staged.id = meals.id and staged.is_meal);
    truncate public.catalog_staging;
  end if;
  return jsonb_build_object(
    'foods', (select count(*) from public.foods where owner_id is null and deleted_at is null),
    'meals', (select count(*) from public.meals where owner_id is null and deleted_at is null),
    'changed', (select count(*) from public.foods where owner_id is null and catalog_version = run_version)
      + (select count(*) from public.meals where owner_id is null and catalog_version = run_version)
  );
end $$;

revoke execute on function public.publish_foods, public.publish_meals, public.finish_catalog_run
  from public, anon, authenticated;
grant execute on function public.publish_foods, public.publish_meals, public.finish_catalog_run to service_role;
