-- Five portions left no room for a whole tomato or a medium pancake. The first release reads any number.
alter table public.foods
  drop constraint foods_portions_check,
  add constraint foods_portions_check check (jsonb_array_length(portions) <= 8);

alter table public.meals
  drop constraint meals_portions_check,
  add constraint meals_portions_check check (jsonb_array_length(portions) <= 8);
