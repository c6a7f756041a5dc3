-- Fires after b_draw_rev, whose lock keeps two racing saves from both counting 19.
create function private.enforce_free_limit() returns trigger
language plpgsql set search_path = '' as $$
declare
  is_new boolean;
begin
  if tg_op = 'UPDATE' then
    is_new := old.deleted_at is not null;
  else
    -- An upsert of a stored row passes here first, and is judged as an update.
    execute format('select not exists (select from public.%I where id = $1)', tg_table_name) into is_new using new.id;
  end if;

  if is_new
    and not exists (
      select from public.users
      where id = new.owner_id and premium and coalesce(premium_expires_at > now(), true)
    )
    and (select count(*) from public.foods where owner_id = new.owner_id and deleted_at is null)
      + (select count(*) from public.meals where owner_id = new.owner_id and deleted_at is null) >= 20
  then
    raise check_violation using message = 'free_limit: a free account holds 20 custom foods and meals';
  end if;
  return new;
end $$;

create trigger c_free_limit before insert or update on public.foods
  for each row when (new.owner_id is not null and new.deleted_at is null)
  execute function private.enforce_free_limit();
create trigger c_free_limit before insert or update on public.meals
  for each row when (new.owner_id is not null and new.deleted_at is null)
  execute function private.enforce_free_limit();

-- Returns false, and changes nothing, when the transaction belongs to another account.
create function public.record_purchase(purchase jsonb) returns boolean
language plpgsql set search_path = '' as $$
declare
  account constant uuid := purchase ->> 'user_id';
begin
  perform from public.users where id = account for update;

  insert into public.purchases as stored
  select * from jsonb_populate_record(null::public.purchases, purchase)
  on conflict (store, transaction_id) do update set status = excluded.status, expires_at = excluded.expires_at
  where stored.user_id = account;
  if not found then return false; end if;

  update public.users set (premium, premium_expires_at) = (
    select count(*) > 0, max(expires_at) from public.purchases
    where user_id = account and status = 'active' and expires_at > now()
  )
  where id = account;
  return true;
end $$;

revoke execute on function public.record_purchase from public, anon, authenticated;
grant execute on function public.record_purchase to service_role;
