export const GOAL_LABELS = {
    views: "Views",
    engagement: "Engagement",
    followers: "Followers",
    link_traffic: "Link traffic",
};

export const GOAL_IDS = Object.keys(GOAL_LABELS);

export const DESTINATIONS = {
    youtube: { label: "YouTube", domains: ["youtube.com", "youtu.be"], goals: GOAL_IDS },
    instagram: { label: "Instagram", domains: ["instagram.com"], goals: GOAL_IDS },
    facebook: { label: "Facebook", domains: ["facebook.com", "fb.watch"], goals: GOAL_IDS },
    tiktok: { label: "TikTok", domains: ["tiktok.com"], goals: GOAL_IDS },
    spotify: {
        label: "Spotify",
        domains: ["open.spotify.com", "spotify.link"],
        goals: ["link_traffic"],
        // Smart links live on any number of domains, including artists' own.
        acceptsAnyHost: true,
    },
};

export const DESTINATION_IDS = Object.keys(DESTINATIONS);
