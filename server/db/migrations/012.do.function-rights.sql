-- PostgreSQL lets every role of the cluster call a new function, and ours act for whichever user the caller names.
do $$
declare
  ours regprocedure;
begin
  for ours in
    select oid from pg_proc
    where pronamespace = 'public'::regnamespace and pg_has_role(proowner, 'usage')
      and has_function_privilege('public', oid, 'execute')
  loop
    execute format('revoke execute on routine %1$s from public; grant execute on routine %1$s to karibu_app', ours);
  end loop;
end $$;

alter default privileges revoke execute on functions from public;
alter default privileges grant execute on functions to karibu_app;
