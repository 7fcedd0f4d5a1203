export const INDEPENDENCE_DISCLAIMER =
    "Cuebrief is independent of YouTube, Instagram, Facebook, TikTok and Spotify. Their names only identify supported destinations.";
