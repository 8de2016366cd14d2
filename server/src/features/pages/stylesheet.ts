/** The app's colour tokens and type scale, for the public pages. */
export const STYLESHEET = `
:root { color-scheme: light dark; --background: #EDEEF2; --surface: #FFFFFF; --text: #111827; --secondary: #454D5C;
  --tertiary: #5B6372; --divider: #11182714; --control: #7C8493; --fill: #2F5FCC; --accent: #2955B8; --accent-subtle: #E2EAFB;
  --danger-fill: #C22836; --danger: #B3212F; --danger-subtle: #FCE6E8 }
@media (prefers-color-scheme: dark) {
  :root { --background: #0B0E14; --surface: #1A1D23; --text: #F0F2F5; --secondary: #B4BAC5; --tertiary: #939BA9;
    --divider: #FFFFFF12; --control: #6B7383; --fill: #3B6BDB; --accent: #8AACF8; --accent-subtle: #1A2744;
    --danger-fill: #CC3340; --danger: #FF8F96; --danger-subtle: #3A1C22 }
}
* { box-sizing: border-box }
body { max-width: 720px; margin: 0 auto; padding: 0 20px; background: var(--background); color: var(--text);
  font: 16px/1.55 -apple-system, Inter, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere }
body > header { display: flex; align-items: center; gap: 10px; padding: 24px 0; font-size: 21px; font-weight: 900; letter-spacing: -0.4px }
h1 { margin: 4px 0 12px; font-size: 34px; line-height: 1.18; font-weight: 900; letter-spacing: -0.8px }
h2 { margin: 32px 0 8px; font-size: 21px; line-height: 1.3; font-weight: 800; letter-spacing: -0.4px }
p, ul, ol { margin: 0 0 12px; color: var(--secondary) }
ul, ol { padding-left: 22px }
li + li { margin-top: 8px }
li::marker { color: var(--accent) }
strong { color: var(--text) }
a { color: var(--accent) }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
label { display: block; margin-bottom: 12px; font-size: 14px; font-weight: 700; color: var(--secondary) }
input { width: 100%; min-height: 52px; margin: 8px 0 0; padding: 0 16px; border: 1px solid var(--control); border-radius: 16px;
  background: var(--surface); color: var(--text); font: inherit; font-size: 16px; font-weight: 400 }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px }
.checkbox input { flex: none; width: 22px; min-height: 22px; margin: 0; accent-color: var(--fill) }
.overline { margin: 0; color: var(--tertiary); font-size: 12px; font-weight: 800; letter-spacing: 1.2px; text-transform: uppercase }
.card { margin: 20px 0; padding: 20px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface) }
.card > :first-child { margin-top: 0 }
.card > :last-child { margin-bottom: 0 }
.cover { display: block; width: 100%; aspect-ratio: 16 / 9; margin-bottom: 20px; border-radius: 24px; object-fit: cover }
.tag { display: inline-block; padding: 4px 12px; border-radius: 999px; background: var(--accent-subtle); color: var(--accent); font-size: 12px; font-weight: 700 }
.notice, .error { padding: 12px 16px; border-radius: 12px; background: var(--accent-subtle); color: var(--text); font-size: 14px }
.error { background: var(--danger-subtle); color: var(--danger); font-weight: 600 }
.multiline { white-space: pre-line }
.button { display: block; width: 100%; margin: 16px 0; padding: 14px 20px; border: 0; border-radius: 16px; background: var(--fill);
  color: #FFFFFF; font: inherit; font-weight: 800; text-align: center; text-decoration: none; cursor: pointer }
.button.secondary { background: var(--accent-subtle); color: var(--accent) }
.button.destructive { background: var(--danger-fill) }
body > footer { display: flex; flex-wrap: wrap; column-gap: 20px; margin-top: 40px; padding: 12px 0 32px; border-top: 1px solid var(--divider) }
body > footer a { padding: 12px 0; color: var(--tertiary); font-size: 13px; font-weight: 600; text-decoration: none }
`;
