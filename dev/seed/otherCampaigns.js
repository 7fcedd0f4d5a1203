import { addCalendarDays, getToday } from "@cuebrief/domain/dates";
import * as actions from "./actions.js";

/** Campaigns that fill the staff queue's views. Each history entry is `[days ago, action]`. */
export const OTHER_CAMPAIGNS = [
    {
        owner: "imani",
        assignee: "sam",
        brief: {
            title: "Night Ferry album launch",
            artist_name: "The Harbour Lights",
            release_name: "Night Ferry",
            destination: "youtube",
            goal: "views",
            package_id: "youtube-1000",
            duration_days: 30,
            countries: ["GB", "IE", "NL"],
            content_url: "https://youtu.be/Nf3rYb6TqWe",
            audience_notes: "Folk rock fans, 25 to 54, near the cities on the spring tour.",
        },
        history: [
            [19.3, actions.saveBrief],
            [19.29, actions.addCover("darkslategray", "teal")],
            [19.2, actions.payByCard()],
            [18.3, actions.changeStatus("in_review", "Mapping the tour cities to locations.")],
            [17, actions.changeStatus("active", "Live in all three countries.")],
            [9.2, actions.importReport(1, 7)],
            [9.1, actions.publishDraft("Most views came from the United Kingdom, as planned.")],
            [0.5, actions.importReport(8, 14)],
            [
                0.2,
                actions.sendMessage(
                    "artist",
                    "We've added a Dublin date. Can more of the budget go to Ireland?",
                ),
            ],
        ],
    },
    {
        owner: "imani",
        brief: {
            title: "Kite Season dance clip",
            artist_name: "Odessa Vale",
            release_name: "Kite Season",
            destination: "tiktok",
            goal: "followers",
            package_id: "tiktok-500",
            duration_days: 14,
            countries: ["GB", "US"],
            preferred_start_date: addCalendarDays(getToday(), 4),
            content_url: "https://www.tiktok.com/@odessavale/video/7300000000000000002",
        },
        history: [
            [1.9, actions.saveBrief],
            [1.8, actions.payByCard()],
        ],
    },
    {
        owner: "teo",
        brief: {
            title: "Radio de Sal live session",
            destination: "facebook",
            goal: "views",
            package_id: "facebook-50",
            duration_days: 5,
            countries: ["MX", "CO"],
            content_url: "https://fb.watch/rD5sLv8Kq2/",
        },
        history: [
            [8.3, actions.saveBrief],
            [
                8.2,
                actions.sendMessage(
                    "artist",
                    "Is this a one-time charge? I've been burned before.",
                ),
            ],
            [
                8.1,
                actions.sendMessage(
                    "staff",
                    "Yes, once, and we refund any budget that we don't spend.",
                ),
            ],
            [7.9, actions.payByCard()],
            [7.2, actions.changeStatus("in_review", "Checking the video.")],
            [
                6.5,
                actions.changeStatus("active", "Your session is running in Mexico and Colombia."),
            ],
        ],
    },
];
