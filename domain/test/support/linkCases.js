// Run under Node's URL here and under the phones' URL in frontend/test, which must agree.

/** `[destination, text, expectedUrl]` */
export const VALID_LINKS = [
    [
        "youtube",
        "https://music.youtube.com/watch?v=a1&t=9s",
        "https://music.youtube.com/watch?v=a1&t=9s",
    ],
    ["youtube", "HTTPS://YouTu.be/AbC", "https://youtu.be/AbC"],
    ["youtube", "New single (https://youtu.be/a1)!", "https://youtu.be/a1"],
    ["youtube", "https://example.com/shop and https://youtu.be/a1", "https://youtu.be/a1"],
    ["instagram", "  www.instagram.com/reel/a1/\n", "https://www.instagram.com/reel/a1/"],
    ["instagram", "\u200Ehttps://instagram.com/p/a1\u200B", "https://instagram.com/p/a1"],
    ["facebook", "Live:https://fb.watch/a1/", "https://fb.watch/a1/"],
    ["facebook", "https://m.facebook.com/café", "https://m.facebook.com/caf%C3%A9"],
    ["tiktok", "tiktok.com/@paper.moons/video/7", "https://tiktok.com/@paper.moons/video/7"],
    ["spotify", "spotify:album:1Ab2", "https://open.spotify.com/album/1Ab2"],
    ["spotify", "https://listen.example.band/moons", "https://listen.example.band/moons"],
];

/** `[destination, text, expectedSuggestion]` */
export const INVALID_LINKS = [
    ["youtube", "", {}],
    ["youtube", "Paper Moons official video", {}],
    ["youtube", "http://youtu.be/a1", { suggestedUrl: "https://youtu.be/a1" }],
    ["youtube", "https://notyoutube.com/a1", {}],
    ["youtube", "https://youtube.com.example.org/a1", {}],
    ["youtube", "https://youtube.com@example.org/a1", {}],
    ["youtube", "https://example.org\\@youtube.com/a1", {}],
    ["youtube", "https://example.org/?next=youtube.com", {}],
    ["tiktok", "https://www.youtube.com/shorts/a1", { suggestedDestination: "youtube" }],
    ["instagram", "spotify:track:1Ab2", { suggestedDestination: "spotify" }],
    ["spotify", "javascript:alert(1)", {}],
    ["spotify", "https://localhost/moons", {}],
    ["spotify", "https://192.0.2.1/moons", {}],
    ["spotify", "https://user:password@example.org/moons", {}],
];
