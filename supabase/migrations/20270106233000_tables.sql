-- Helpers live outside the schema that the API exposes.
create schema private;
grant usage on schema private to authenticated, service_role;

create function private.are_nutrients(nutrients jsonb) returns boolean
language sql immutable set search_path = '' as $$
  select bool_and(
    case jsonb_typeof(nutrients -> key)
      when 'null' then true
      when 'number' then (nutrients ->> key)::numeric between 0 and 1e15
      else false
    end
  )
  from unnest(array['kcal', 'proteinG', 'sodiumMg', 'potassiumMg', 'phosphorusMg', 'waterMl']) as key
$$;

-- Serves a meal's components and an entry's parts, which differ in the text field they must have.
create function private.are_weighed_items(items jsonb, text_field text) returns boolean
language sql immutable set search_path = '' as $$
  select count(*) between 1 and 100 and bool_and(coalesce(
    jsonb_typeof(item -> text_field) = 'string'
    and jsonb_path_match(item, '$.grams > 0 && $.fluidShare >= 0 && $.fluidShare <= 1')
    and (text_field = 'foodId' or private.are_nutrients(item -> 'per100')),
    false
  ))
  from jsonb_array_elements(items) as item
$$;

create table public.users (
  id uuid primary key references auth.users (id) on delete cascade,
  auth_id uuid not null check (auth_id = id),
  email text,
  created_at timestamptz not null default now(),
  premium boolean not null default false,
  premium_expires_at timestamptz
);

create table public.goals (
  user_id uuid not null references auth.users (id) on delete cascade,
  id text not null,
  effective_from date not null,
  kcal double precision not null,
  protein_g double precision not null,
  sodium_mg double precision not null,
  potassium_mg double precision not null,
  phosphorus_mg double precision not null,
  fluid_ml double precision not null,
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  primary key (user_id, id),
  constraint goal_in_range check (
    least(kcal, protein_g, sodium_mg, potassium_mg, phosphorus_mg, fluid_ml) > 0
    and greatest(kcal, protein_g, sodium_mg, potassium_mg, phosphorus_mg, fluid_ml) <= 10000
  )
);

create table public.foods (
  id text primary key,
  source text not null check (source in ('usda', 'custom')),
  fdc_id integer,
  owner_id uuid references auth.users (id) on delete cascade,
  name text not null,
  aliases text not null default '',
  food_group text not null default 'plain' check (food_group in ('plain', 'dish', 'niche')),
  per100 jsonb not null,
  serving_g double precision not null,
  serving_label text not null,
  serving_unit text not null default 'g' check (serving_unit in ('g', 'mL')),
  portions jsonb not null default '[]' check (jsonb_array_length(portions) <= 5),
  is_drink boolean not null default false,
  density double precision check (density > 0),
  catalog_version integer not null default 0,
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  constraint food_owner_matches_source check ((source = 'custom') = (owner_id is not null)),
  -- Keeps a user from taking the id of a future catalog food.
  constraint own_food_id_is_uuid check (owner_id is null or id ~ '^[0-9a-f-]{36}$'),
  constraint food_name_length check (owner_id is null or char_length(btrim(name)) between 1 and 80),
  constraint food_nutrients_valid check (private.are_nutrients(per100)),
  constraint food_serving_in_range check (serving_g > 0 and (owner_id is null or serving_g between 0.1 and 5000)),
  -- The millionth absorbs float error from scaling to 100 g and back.
  constraint food_minerals_per_serving check (
    owner_id is null or greatest(
      (per100 ->> 'sodiumMg')::float8, (per100 ->> 'potassiumMg')::float8, (per100 ->> 'phosphorusMg')::float8
    ) * serving_g / 100 <= 50000.000001
  )
);

create unique index food_name_unique on public.foods (owner_id, lower(btrim(name)))
  where owner_id is not null and deleted_at is null;

create table public.meals (
  id text primary key,
  owner_id uuid references auth.users (id) on delete cascade,
  fdc_id integer,
  name text not null,
  is_preset boolean not null default false,
  components jsonb not null,
  servings double precision not null default 1,
  is_drink boolean not null default false,
  serving_g double precision check (serving_g > 0),
  serving_label text,
  portions jsonb not null default '[]' check (jsonb_array_length(portions) <= 5),
  density double precision check (density > 0),
  catalog_version integer not null default 0,
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  constraint meal_owner_matches_preset check (is_preset = (owner_id is null)),
  constraint own_meal_id_is_uuid check (owner_id is null or id ~ '^[0-9a-f-]{36}$'),
  constraint meal_name_length check (owner_id is null or char_length(btrim(name)) between 1 and 80),
  constraint meal_servings_in_range check (servings between 0.1 and 100),
  constraint meal_components_valid check (private.are_weighed_items(components, 'foodId'))
);

-- No foreign key to foods or meals: an entry outlives what it was logged from.
create table public.log_entries (
  id uuid primary key,
  user_id uuid not null references auth.users (id) on delete cascade,
  date date not null,
  meal_slot text not null check (meal_slot in ('breakfast', 'lunch', 'dinner', 'snacks')),
  ref_type text not null check (ref_type in ('food', 'meal', 'fluid')),
  ref_id text,
  name text not null check (char_length(name) between 1 and 500),
  amount double precision not null,
  unit text not null check (unit in ('g', 'mL', 'serving')),
  unit_label text not null,
  unit_grams double precision not null check (unit_grams > 0),
  grams double precision check (grams > 0),
  fluid_ml double precision check (fluid_ml between 1 and 5000),
  density double precision check (density > 0),
  parts jsonb not null,
  snapshot jsonb not null,
  adjusted boolean not null default false,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  constraint entry_quantity_in_range check (
    case unit when 'mL' then amount between 1 and 5000 else amount * unit_grams between 0.099999 and 5000.000001 end
  ),
  constraint entry_grams_match_amount check (abs(grams - amount * unit_grams) < 0.001),
  constraint entry_parts_valid check (private.are_weighed_items(parts, 'name')),
  constraint entry_nutrients_valid check (private.are_nutrients(snapshot))
);

create table public.favorites (
  user_id uuid not null references auth.users (id) on delete cascade,
  id text not null,
  ref_type text not null check (ref_type in ('food', 'meal')),
  ref_id text not null,
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  primary key (user_id, id)
);

create table public.alerts_sent (
  user_id uuid not null references auth.users (id) on delete cascade,
  id text not null,
  date date not null,
  nutrient text not null check (nutrient in ('kcal', 'proteinG', 'sodiumMg', 'potassiumMg', 'phosphorusMg', 'waterMl')),
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  rev bigint not null default 0,
  primary key (user_id, id)
);

create table public.purchases (
  user_id uuid not null references auth.users (id) on delete cascade,
  product_id text not null,
  store text not null check (store in ('apple', 'google', 'local')),
  transaction_id text not null,
  status text not null check (status in ('active', 'expired', 'refunded')),
  expires_at timestamptz,
  primary key (store, transaction_id)
);

create index goals_by_rev on public.goals (user_id, rev);
create index foods_by_rev on public.foods (owner_id, rev) where owner_id is not null;
create index meals_by_rev on public.meals (owner_id, rev) where owner_id is not null;
create index catalog_foods_by_rev on public.foods (rev) where owner_id is null;
create index catalog_meals_by_rev on public.meals (rev) where owner_id is null;
create index log_entries_by_rev on public.log_entries (user_id, rev);
create index log_entries_by_day on public.log_entries (user_id, date, rev);
create index favorites_by_rev on public.favorites (user_id, rev);
create index alerts_sent_by_rev on public.alerts_sent (user_id, rev);
create index purchases_by_user on public.purchases (user_id);

create function private.mirror_auth_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (id, auth_id, email) values (new.id, new.id, new.email)
  on conflict (id) do update set email = excluded.email;
  return new;
end $$;

create trigger mirror_auth_user after insert or update of email on auth.users
  for each row execute function private.mirror_auth_user();
