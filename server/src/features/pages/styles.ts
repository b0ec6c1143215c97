/** The colours are the app's theme tokens. The pages load no font, image or script. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #FFFBF1; --surface: #FFFFFF; --border: #EADFC4; --control-border: #8D8672;
  --text: #0F1B2A; --text-secondary: #566070; --on-primary: #FFFFFF;
  --primary: #25774A; --primary-shadow: #195635; --primary-container: #E3F2E8;
  --error: #B3261E; --error-shadow: #7F1A14; --error-container: #FDECEA;
  --gradient-start: #A9DDF3; --gradient-end: #FFE9CB; --dune: #F3DDAE;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0F1B2A; --surface: #1B2C42; --border: #2D425C; --control-border: #8494AA;
    --text: #F5F2E8; --text-secondary: #AAB6C6; --on-primary: #0F1B2A;
    --primary: #5CCB8E; --primary-shadow: #35935F; --primary-container: #173A34;
    --error: #FF9C94; --error-shadow: #C2675F; --error-container: #42262B;
    --gradient-start: #0B1522; --gradient-end: #2A4262; --dune: #1B2F4A;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 500 1rem/1.55 Nunito, ui-rounded, system-ui, sans-serif;
}
header { background: linear-gradient(var(--gradient-start), var(--gradient-end)); }
header > div, main, footer { max-width: 42rem; margin: 0 auto; padding: 0 20px; }
header > svg { display: block; width: 100%; height: 44px; margin-bottom: -1px; }
.brand { display: flex; align-items: center; gap: 10px; padding: 20px 0; font-size: 1.25rem; font-weight: 800; }
h1 { margin-bottom: 8px; font-size: 1.75rem; font-weight: 800; line-height: 1.2; }
h2 { font-size: 1.15rem; font-weight: 800; line-height: 1.3; }
main, section, form { display: grid; gap: 12px; }
section { padding: 20px; border: 1.5px solid var(--border); border-radius: 20px; background: var(--surface); }
section.summary { border-color: transparent; background: var(--primary-container); }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--primary); }
dt, label, strong, a { font-weight: 800; }
dd, .hint { color: var(--text-secondary); }
dd + dt { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
a { color: var(--primary); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
input, button { width: 100%; min-height: 54px; padding: 8px 16px; border-radius: 16px; font: inherit; }
input { border: 1.5px solid var(--control-border); background: var(--surface); color: inherit; }
input[name="code"] { font-size: 1.5rem; font-weight: 800; letter-spacing: 0.3em; text-align: center; }
button {
  border: 0; border-bottom: 4px solid var(--primary-shadow); background: var(--primary);
  color: var(--on-primary); font-weight: 800; cursor: pointer;
}
button:active { transform: translateY(2px); }
button.danger { border-color: var(--error-shadow); background: var(--error); }
button.secondary { border: solid var(--border); border-width: 1.5px 1.5px 4px; background: var(--surface); color: var(--primary); }
[role="alert"] { padding: 12px 16px; border-radius: 16px; background: var(--error-container); color: var(--error); font-weight: 700; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; padding-block: 16px 32px; }
footer a { padding: 10px 0; }
`;
