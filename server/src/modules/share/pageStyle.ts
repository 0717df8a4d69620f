// The colours are the app's. The strike-through is slanted because a level one hides the digit ٠.
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --header: #151d4f; --background: #f6f7fb; --card: #fff; --border: #e5e7eb;
  --text: #111827; --secondary: #5b6475; --accent: #f97316; --neutral-tint: #eef0f6;
  --positive: #15803d; --positive-tint: #e9f9ef;
  --warning: #92400e; --warning-tint: #fef3c7;
  --negative: #b91c1c; --negative-tint: #feecec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: #121942; --background: #0b1026; --card: #161d3d; --border: #28315a;
    --text: #f3f5fb; --secondary: #a3acc7; --neutral-tint: #222b52;
    --positive: #4ade80; --positive-tint: #12352b;
    --warning: #fcd34d; --warning-tint: #3a3018;
    --negative: #fca5a5; --negative-tint: #42202e;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.6 'IBM Plex Sans Arabic', system-ui, 'Noto Sans Arabic', Tahoma, sans-serif;
}
header { padding: 16px 0 64px; background: linear-gradient(160deg, var(--header), #1e2b6b); }
.brand, main, footer { max-width: 480px; margin-inline: auto; padding-inline: 16px; }
.brand { display: flex; align-items: center; gap: 12px; color: #c7cdea; font-size: .8125rem; }
.brand strong { display: block; color: #fff; font-size: 1.25rem; line-height: 1.3; }
.logo { display: grid; place-items: center; width: 44px; height: 44px; border-radius: 14px;
  background: var(--accent); color: #151d4f; }
.icon { flex: none; width: 24px; height: 24px; fill: currentColor; }
main { display: grid; gap: 12px; margin-top: -48px; }
footer { padding-block: 24px; text-align: center; }
.card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--border);
  border-radius: 16px; background: var(--card); }
.note { color: var(--secondary); font-size: .8125rem; }
.centered { text-align: center; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; }
.spread { justify-content: space-between; }
h1 { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden;
  font-size: 1.125rem; }
h2 { font-size: 1rem; }

.tile { display: grid; place-items: center; height: 200px; border-radius: 14px;
  background: #eef0ff; color: #5b6475; }
.tile img { width: 100%; height: 200px; padding: 16px; object-fit: contain; mix-blend-mode: multiply; }
.tile .icon { width: 72px; height: 72px; fill: #b4bbe0; }
.price { font-size: 1.875rem; line-height: 1.3; }
s { padding-inline: 2px; color: var(--secondary); text-decoration: none;
  background: linear-gradient(to bottom right, transparent calc(50% - 1px), var(--negative) 50%,
    transparent calc(50% + 1px)) center / 100% 45% no-repeat; }
.label { padding: 2px 10px; border-radius: 8px; background: var(--neutral-tint);
  color: var(--secondary); font-size: .8125rem; font-weight: 700; }
.discount { background: #dc2626; color: #fff; }
.lowest { background: #15803d; color: #fff; }
.status { display: flex; gap: 12px; padding: 12px; border-radius: 14px; }
.status p { color: var(--text); font-size: .875rem; }
.genuine { background: var(--positive-tint); color: var(--positive); }
.overstated { background: var(--warning-tint); color: var(--warning); }
.no_reduction { background: var(--negative-tint); color: var(--negative); }
.unverified { background: var(--neutral-tint); color: var(--secondary); }

.button { display: grid; place-items: center; min-height: 52px; padding: 8px 16px;
  border: 1px solid var(--border); border-radius: 14px; color: var(--text); font-weight: 700;
  text-align: center; text-decoration: none; }
.button.primary { border: 0; background: var(--accent); color: #151d4f; }
.button:hover { opacity: .9; }
.button:active { opacity: .7; }

.chart { width: 100%; overflow: visible; fill: none; stroke: var(--accent); stroke-width: 2.5;
  stroke-linecap: round; stroke-linejoin: round; }
.chart .gaps { stroke-width: 1; stroke-dasharray: 2 5; }
.chart .area { fill: url(#fade); stroke: none; }
.chart stop { stop-color: var(--accent); }
.chart circle { fill: var(--accent); stroke: var(--card); }
.minimum { color: var(--positive); }
.maximum { color: var(--negative); }

.empty { justify-items: center; padding-block: 40px 24px; text-align: center; }
.empty .tile { width: 120px; height: 120px; border-radius: 50%; background: var(--neutral-tint); }
.empty p { color: var(--secondary); }
.empty .button { width: 100%; margin-top: 12px; }
`;
