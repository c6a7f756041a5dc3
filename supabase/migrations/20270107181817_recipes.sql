alter table public.foods
  add column category text not null default '',
  add column recipe jsonb,
  add column recipe_uses integer not null default 0,
  add constraint own_food_has_no_usda_facts check (
    owner_id is null or (category = '' and coalesce(recipe, 'null') = 'null' and recipe_uses = 0)
  );

-- What was taken out of an entry, so that it can be put back. It is weighed per gram of the entry, and so
-- stays right when a phone that does not know this column changes the amount.
alter table public.log_entries
  add column left_out jsonb not null default '[]',
  add constraint entry_left_out_valid check (left_out = '[]' or private.are_weighed_items(left_out, 'name'));

-- Foods staged so far lack their ingredients' codes, so an unfinished run starts again.
truncate public.catalog_staging;
update public.catalog_runs set step = '{"page": 1}' where finished_at is null and step <> '{}';

alter table public.catalog_staging
  add column input_codes jsonb not null default '[]',
  alter column is_recipe set default false;

-- For each of the codes, how many staged recipes name it.
create function public.count_recipe_uses(batch jsonb) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_object_agg(code, uses), '{}') from (
    select code, count(distinct id) as uses
    from public.catalog_staging, jsonb_array_elements_text(input_codes) as code
    where code in (select jsonb_array_elements_text(batch -> 'codes'))
    group by code
  ) counted
$$;

revoke execute on function public.count_recipe_uses from public, anon, authenticated;
grant execute on function public.count_recipe_uses to service_role;

create or replace function public.publish_foods(batch jsonb, run_version integer, only_new boolean) returns void
language sql set search_path = '' as $$
  insert into public.foods as stored (
    id, source, fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    category, recipe, recipe_uses, catalog_version
  )
  select id, 'usda', fdc_id, name, aliases, food_group, per100, serving_g, serving_label, portions, is_drink, density,
    coalesce(category, ''), recipe, coalesce(recipe_uses, 0), run_version
  from jsonb_populate_recordset(null::public.foods, batch -> 'rows')
  on conflict (id) do update set
    fdc_id = excluded.fdc_id, name = excluded.name, aliases = excluded.aliases, food_group = excluded.food_group,
    per100 = excluded.per100, serving_g = excluded.serving_g, serving_label = excluded.serving_label,
    portions = excluded.portions, is_drink = excluded.is_drink, density = excluded.density,
    category = excluded.category, recipe = excluded.recipe, recipe_uses = excluded.recipe_uses,
    catalog_version = run_version, updated_at = now(), deleted_at = null
  where not only_new
    and to_jsonb(stored) - '{catalog_version,updated_at,rev}'::text[]
      <> to_jsonb(excluded) - '{catalog_version,updated_at,rev}'::text[]
$$;
