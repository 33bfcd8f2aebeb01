@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('font.ttf');
}

/* The values of the app's design tokens. */
:root {
  --background: #fafafa;
  --card: #ffffff;
  --line: #e6e6e6;
  --ink: #1a1a1a;
  --ink-secondary: #575757;
  --brand-action: #237227;
  --brand-dark: #1c4b1f;
  --star: #dd7f00;
  --dot: #767676;
  --glyph: #ffffff;
  --fill: #f1f1f1;
  --text: #575757;
}

.green {
  --dot: #1e8e3e;
  --fill: #eaf7ee;
  --text: #1c4b1f;
}

.amber {
  --dot: #f5a800;
  --glyph: var(--ink);
  --fill: #fef5e7;
  --text: #7c380b;
}

.red {
  --dot: #d92d20;
  --fill: #fee9e7;
  --text: #991b1d;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  list-style: none;
}

body {
  max-width: 560px;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--ink);
  font:
    0.875rem / 1.45 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
section {
  display: grid;
  gap: 12px;
}

section {
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
}

h2 {
  font-size: 1rem;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

a,
.category {
  color: var(--brand-action);
  font-weight: 600;
}

footer,
thead,
.secondary {
  color: var(--ink-secondary);
}

footer {
  padding: 16px 0 8px;
  font-size: 0.75rem;
  text-align: center;
}

table {
  border-collapse: collapse;
  text-align: right;
}

th {
  padding: 8px 0;
  font-weight: 400;
}

td {
  font-weight: 600;
}

tbody tr {
  border-top: 1px solid var(--line);
}

tbody th {
  text-align: left;
}

.wordmark,
.product-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.wordmark {
  padding: 16px 0;
  color: var(--brand-dark);
  font-size: 1.25rem;
  font-weight: 800;
}

.product-header img {
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  object-fit: contain;
}

.star {
  color: var(--star);
}

.traffic-lights {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

li,
.notice {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text);
  font-size: 0.8125rem;
}

.traffic-lights h3 {
  min-height: 20px;
}

.traffic-lights strong {
  margin-right: 2px;
  font-size: 1.25rem;
  font-weight: 700;
}

.dot {
  float: right;
  width: 20px;
  border-radius: 50%;
  background: var(--dot);
  color: var(--glyph);
  font-size: 12px;
  font-weight: 800;
  line-height: 20px;
  text-align: center;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.tags li {
  padding: 4px 10px;
  border-radius: 999px;
  font-weight: 600;
}

.action-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 0 max(12px, env(safe-area-inset-bottom));
  background: var(--background);
}

.action-bar a {
  display: block;
  padding: 14px;
  border-radius: 999px;
  background: var(--brand-action);
  color: var(--card);
  font-size: 1rem;
  text-align: center;
  text-decoration: none;
}

.empty-state {
  padding: 25vh 16px;
  text-align: center;
}
