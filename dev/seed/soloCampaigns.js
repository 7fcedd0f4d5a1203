import * as actions from "./actions.js";

const GLASS_TIDE = {
    artist_name: "Nova Quill",
    release_name: "Glass Tide",
    countries: ["US", "GB", "CA", "DE"],
    audience_notes: "Dream pop and shoegaze listeners, 18 to 34. Strongest in college towns.",
    duration_days: 14,
    goal: "views",
};

/** One artist with a campaign in every status. Each history entry is `[days ago, action]`. */
export const SOLO_CAMPAIGNS = [
    {
        brief: {
            title: "Paper Moons EP on Spotify",
            release_name: "Paper Moons",
            destination: "spotify",
            goal: "link_traffic",
            package_id: "spotify-200",
            content_url: "https://open.spotify.com/album/3kPq7vLmNw2RtYb8XcDfGh",
        },
        history: [
            [46.3, actions.saveBrief],
            [46.2, actions.payByCard()],
            [
                45.4,
                actions.changeStatus("in_review", "Checking your link and setting up audiences."),
            ],
            [44, actions.changeStatus("active", "Your ads are live on Instagram and Facebook.")],
            [29.3, actions.importReport(1, 14)],
            [
                29.2,
                actions.publishDraft(
                    "Stories sent the most people to the EP. Clicks were cheapest in Germany.",
                ),
            ],
            [
                29,
                actions.completeAndRefund(
                    "That's the full run. We're refunding what we didn't spend.",
                ),
            ],
        ],
    },
    {
        brief: {
            title: "Living room cover clip",
            release_name: "",
            destination: "facebook",
            package_id: "facebook-50",
            duration_days: 5,
            content_url: "https://www.facebook.com/novaquill/videos/1048576204809600/",
        },
        history: [
            [4.3, actions.saveBrief],
            [4.2, actions.payByCard()],
            [3.4, actions.changeStatus("in_review", "Looking at the clip now.")],
            [
                3.2,
                actions.changeStatus(
                    "rejected",
                    "Facebook won't run ads on a cover without the publisher's licence.",
                ),
            ],
        ],
    },
    {
        brief: {
            title: "Glass Tide official video",
            destination: "youtube",
            package_id: "youtube-500",
            duration_days: 21,
            content_url: "https://youtu.be/Gt7dQw2xLp0",
            ad_text: "Turn it up and let it wash over you. Glass Tide is out now.",
        },
        history: [
            [12.4, actions.saveBrief],
            [12.39, actions.addCover("lightpink", "midnightblue")],
            [12.31, actions.payByCard("pm_card_chargeDeclined")],
            [12.3, actions.payByCard()],
            [
                11.9,
                actions.changeStatus(
                    "in_review",
                    "Lovely video. We're building the audiences now.",
                ),
            ],
            [
                11.8,
                actions.addInternalNote(
                    "The chorus lands at 0:41, so test a cut that opens there.",
                ),
            ],
            [10, actions.changeStatus("active", "Your ads are live in all four countries.")],
            [2.2, actions.importReport(1, 7)],
            [
                2.1,
                actions.publishDraft(
                    "Views got cheaper through the week as Google learned who keeps watching. We're moving a little more of the budget to Germany.",
                ),
            ],
            [
                1.1,
                actions.sendMessage(
                    "artist",
                    "Thanks for the report! Does a view mean they watched all of it?",
                ),
            ],
            [
                0.1,
                actions.sendMessage(
                    "staff",
                    "Not always. Google counts a view at 30 seconds, or when someone taps the ad.",
                ),
            ],
        ],
    },
    {
        assignee: "sam",
        brief: {
            title: "Glass Tide chorus reel",
            destination: "instagram",
            package_id: "instagram-200",
            content_url: "https://www.instagram.com/reel/Cq4nLx8TzWb/",
        },
        history: [
            [12.2, actions.saveBrief],
            [12.1, actions.payByCard()],
            [
                11.2,
                actions.changeStatus(
                    "in_review",
                    "Checking the reel against Instagram's ad rules.",
                ),
            ],
            [9, actions.changeStatus("active", "The reel is running.")],
            [1.4, actions.importReport(1, 7)],
            [1.3, actions.publishDraft("A steady first week. We're leaving the set-up as it is.")],
        ],
    },
    {
        brief: {
            title: "Glass Tide on Spotify",
            destination: "spotify",
            goal: "link_traffic",
            package_id: "spotify-200",
            content_url: "https://open.spotify.com/track/6hTz2mVqKp9LsWc4YbNdRe",
        },
        history: [
            [2.4, actions.saveBrief],
            [2.3, actions.payByCard()],
            [1.2, actions.changeStatus("in_review", "Setting up the ads that lead to your track.")],
            [
                0.4,
                actions.requestChange(
                    "Could you use my smart link instead?",
                    "https://novaquill.example/glass-tide",
                ),
            ],
        ],
    },
    {
        brief: {
            title: "Glass Tide behind the scenes",
            destination: "tiktok",
            package_id: "tiktok-200",
            content_url: "https://www.tiktok.com/@novaquill/video/7300000000000000001",
        },
        history: [
            [0.7, actions.saveBrief],
            [0.6, actions.payByCard()],
        ],
    },
    {
        brief: {
            title: "Glass Tide lyric video",
            destination: "youtube",
            package_id: "youtube-200",
            content_url: "https://youtu.be/Ly4rKc9VmQs",
        },
        history: [[0.3, actions.saveBrief]],
    },
    {
        brief: {
            title: "Glass Tide teaser",
            destination: "instagram",
            package_id: "instagram-200",
            content_url: "https://www.instagram.com/p/Cp2mHs6RyXa/",
        },
        history: [
            [20.2, actions.saveBrief],
            [19.1, actions.cancelCampaign],
        ],
    },
].map((campaign) => ({ ...campaign, owner: "nova", brief: { ...GLASS_TIDE, ...campaign.brief } }));
