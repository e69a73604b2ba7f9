const USERS_DIRECTORY = 'users';

/** Paths are relative to the app's document directory, whose absolute path can change with an update. */
export function getUserDirectories(userId) {
  const root = `${USERS_DIRECTORY}/${userId}`;
  return {
    root,
    outbox: `${root}/outbox`,
    drafts: `${root}/drafts`,
    attachments: `${root}/attachments`,
    preferences: `${root}/preferences`,
    // Copies of server data, deleted with the cache when the session ends.
    downloads: `${root}/downloads`,
  };
}

export function listStoredUserIds(files) {
  return files.list(USERS_DIRECTORY);
}

export async function countUnsentItems(files, userId) {
  const { outbox, drafts } = getUserDirectories(userId);
  return (await files.list(outbox)).length + (await files.list(drafts)).length;
}
