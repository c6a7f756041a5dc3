-- A unique index judges row by row, so two foods could never swap names. This check waits for the end of
-- the statement and fails as the index did. The lock in draw_rev keeps two racing saves from both passing.
create function private.refuse_taken_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (
    select from public.foods
    where owner_id = new.owner_id and lower(btrim(name)) = lower(btrim(new.name)) and deleted_at is null and id <> new.id
  ) then
    raise unique_violation using constraint = 'food_name_unique', message = 'food_name_unique: another food has this name';
  end if;
  return null;
end $$;

create trigger food_name_unique after insert or update on public.foods
  for each row when (new.owner_id is not null and new.deleted_at is null)
  execute function private.refuse_taken_name();

create index foods_by_name on public.foods (owner_id, lower(btrim(name)))
  where owner_id is not null and deleted_at is null;
drop index public.food_name_unique;
