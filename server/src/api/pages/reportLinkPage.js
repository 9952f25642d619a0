import { createHash } from 'node:crypto';
import { buildReportLink } from '@daymark/common/links';

const STYLE = `
:root { color-scheme: light dark; --background: #f2f6fa; --text: #0a1019; --secondary: #55657b; --accent: #066f85; --tile: #dbf5fa }
@media (prefers-color-scheme: dark) {
  :root { --background: #020406; --text: #f4f8ff; --secondary: #8ea0b6; --accent: #17cbe8; --tile: #0f2f3d }
}
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif }
main { max-width: 22rem; padding: 2rem 1.25rem; text-align: center }
svg { width: 88px; border-radius: 24px; background: var(--tile); fill: var(--accent) }
h1 { margin: 1rem 0 0.5rem; font-size: 1.625rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance }
p { margin: 0 0 1.75rem; color: var(--secondary) }
small { display: block; color: var(--secondary); font-size: 0.8125rem; text-wrap: balance }
a { display: block; margin-bottom: 1.75rem; padding: 1rem; border-radius: 22px; background: #17cbe8; color: #071016; font-weight: 700; text-decoration: none }
a:active { opacity: 0.7 }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 3px }`;

// A desktop browser has no handler for the scheme, and may replace the page with an error.
const SCRIPT = `if (matchMedia('(pointer: coarse)').matches) document.querySelector('a')?.click();`;

const formatHashSource = (source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `style-src ${formatHashSource(STYLE)}`,
    `script-src ${formatHashSource(SCRIPT)}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
};

const renderPage = (content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Daymark report</title>
<style>${STYLE}</style>
<main>
<svg viewBox="-28 -28 104 104" aria-hidden="true">
<rect x="2" y="30" width="11" height="18" rx="4" opacity="0.45"/>
<rect x="18.5" y="23" width="11" height="25" rx="4" opacity="0.72"/>
<rect x="35" y="16" width="11" height="32" rx="4"/>
<circle cx="40.5" cy="6" r="6"/>
</svg>
${content}
</main>
<script>${SCRIPT}</script>
</html>`;

/** Renders the page that opens the app. Both ids must come from `parseReportIds`, since they are not escaped. */
export const renderReportLinkPage = ({ reportId, workspaceId }) =>
  renderPage(`<h1>Read this report in Daymark</h1>
<p>Reports open in the Daymark app on your phone, with your company account.</p>
<a href="${buildReportLink({ reportId, workspaceId })}">Open in Daymark</a>
<small>No app or no account? Ask your organisation's administrator.</small>`);

export const renderInvalidLinkPage = () =>
  renderPage(`<h1>This report link is incomplete</h1>
<p>Part of it may have been cut off. Ask the sender to share the report again.</p>`);
