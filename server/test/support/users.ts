export function createModerator(server, fields = {}) {
  return server.createUser({ role: "moderator", ...fields });
}

export async function followUser(follower, followee) {
  await follower.put(`/users/${followee.id}/follow`).expect(204);
}

export async function createFollowedUser(server, follower, fields = {}) {
  const user = await server.createUser(fields);
  await followUser(follower, user);
  return user;
}

export async function blockUser(blocker, blocked) {
  await blocker.put(`/users/${blocked.id}/block`).expect(204);
}

export async function unblockUser(blocker, blocked) {
  await blocker.delete(`/users/${blocked.id}/block`).expect(204);
}
