-- Whether calories and protein are a limit or a minimum. Null leaves it as the rows before had it,
-- so a phone that knows nothing of these columns cannot undo the choice with a new day's row.
alter table public.goals
  add column kcal_aim text check (kcal_aim in ('stayUnder', 'reach')),
  add column protein_aim text check (protein_aim in ('stayUnder', 'reach'));

-- Nor can a phone that has yet to hear of the choice undo it on the row where it was made.
create function private.carry_aims() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.kcal_aim := coalesce(new.kcal_aim, old.kcal_aim);
  new.protein_aim := coalesce(new.protein_aim, old.protein_aim);
  return new;
end $$;

-- Named to fire before a_keep_newest, which knows a repeated request by its unchanged values.
create trigger a_carry_aims before update on public.goals
  for each row execute function private.carry_aims();
