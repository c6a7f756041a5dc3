import { callerId, servePost } from "../_shared/server.ts";

servePost(async (request, database) => {
  // Every user table cascades from auth.users, so this one delete removes all or nothing.
  const { error } = await database.auth.admin.deleteUser(await callerId(request, database));
  if (error) throw error;
  return { deleted: true };
});
