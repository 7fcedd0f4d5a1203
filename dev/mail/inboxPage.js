import { formatDateTime } from "@cuebrief/domain/dates";
import escapeHtml from "escape-html";

const renderAttachment = ({ filename, contentType, content }) =>
    `<a download="${escapeHtml(filename)}"
        href="data:${escapeHtml(contentType)};base64,${content.toString("base64")}"
    >${escapeHtml(filename)}</a>`;

const renderMessage = ({ to, subject, date, html, attachments }, index) => `
    <details ${index === 0 ? "open" : ""}>
        <summary>
            <b>${escapeHtml(subject)}</b><br>to ${escapeHtml(to)}, ${formatDateTime(date)}
        </summary>
        <iframe title="${escapeHtml(subject)}" loading="lazy"
            sandbox="allow-popups allow-popups-to-escape-sandbox"
            srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
        ${attachments.map(renderAttachment).join(" ")}
    </details>`;

export const renderInboxPage = (messages) => `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Cuebrief development inbox</title>
    <style>
        body { max-width: 720px; margin: 32px auto; padding: 0 16px; font: 15px/1.5 system-ui }
        details { padding: 12px 0; border-top: 1px solid lightgray }
        summary { cursor: pointer }
        iframe { width: 100%; height: 460px; margin-top: 12px; border: 0 }
    </style>
    <h1>Development inbox</h1>
    ${messages.toReversed().map(renderMessage).join("") || "<p>No mail yet.</p>"}
    </html>`;
