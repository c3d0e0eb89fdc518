export async function cacheAppShell(): Promise<void> {
  // The installed app already contains its code and assets.
}
