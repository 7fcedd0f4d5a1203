import { BRAND_COLORS } from "@cuebrief/domain/brand";
import escapeHtml from "escape-html";

const { primary, background, surface, text, textMuted } = BRAND_COLORS;

const STYLES = {
    body: `margin:0;padding:24px 16px;background:${background};color:${text};font:16px/1.5 Inter,Helvetica,Arial,sans-serif`,
    card: `max-width:520px;margin:0 auto;padding:32px 24px;background:${surface};border-top:4px solid ${primary};border-radius:8px;overflow-wrap:anywhere`,
    sender: `margin:0 0 16px;color:${primary};font-weight:700`,
    heading: "margin:0 0 16px;font-size:22px;line-height:1.3",
    code: "font-size:30px;font-weight:700;letter-spacing:4px",
    button: `display:inline-block;padding:12px 24px;border-radius:8px;background:${primary};color:${surface};font-weight:600;text-decoration:none`,
    footnote: `margin:24px 0 0;color:${textMuted};font-size:14px`,
    footer: `max-width:520px;margin:16px auto;padding:0 24px;color:${textMuted};font-size:13px`,
};

const renderLines = (lines) => escapeHtml(lines).replaceAll("\n", "<br>");

const buildFooter = ({ name, address, support_email }) =>
    [name, address, support_email].filter(Boolean).join("\n");

export const renderText = ({ paragraphs, code, link, footnote, business }) => {
    // A company or phone number in the footer could be autofilled in place of the code.
    const footer = !code && `-- \n${buildFooter(business)}`;
    return [...paragraphs, code, link && `${link.label}: ${link.url}`, footnote, footer]
        .filter(Boolean)
        .join("\n\n");
};

export const renderHtml = ({
    subject,
    paragraphs,
    code,
    link,
    footnote,
    business,
}) => `<!doctype html>
<html lang="en">
<head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<p style="${STYLES.sender}">${escapeHtml(business.name)}</p>
<h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
${paragraphs.map((paragraph) => `<p>${renderLines(paragraph)}</p>`).join("\n")}
${code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : ""}
${link ? `<a style="${STYLES.button}" href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>` : ""}
${footnote ? `<p style="${STYLES.footnote}">${escapeHtml(footnote)}</p>` : ""}
</div>
<p style="${STYLES.footer}">${renderLines(buildFooter(business))}</p>
</body>
</html>`;
