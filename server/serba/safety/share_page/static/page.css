@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(poppins-latin-400-normal.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url(poppins-latin-700-normal.woff2);
}

:root {
  --brand: #f25100;
  --accent: #ff991c;
  --brand-text: #c2410c;
  --brand-fill: #ffeddc;
  --text: #111827;
  --text-secondary: #5b6472;
  --fill: #f9fafb;
  --fill-strong: #f3f4f6;
  --border: #e5e7eb;
  --success: #047857;
  --error: #b91c1c;
  --land: #eef0f2;
  color-scheme: only light;
  background: #f5f7fa;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100svh;
  margin: auto;
  background: white;
  color: var(--text);
  font:
    0.875rem/1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.125rem;
  line-height: 1.35;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 16px;
}
.wordmark {
  color: var(--brand);
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.03em;
}
.wordmark span {
  color: var(--accent);
}
.live {
  padding: 6px 12px;
  border-radius: 16px;
  background: #dff3e3;
  color: var(--success);
  font-size: 0.75rem;
  font-weight: 700;
}
.live::before {
  content: "";
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentColor;
}
#offline {
  padding: 8px 16px;
  background: #1f2937;
  color: white;
  font-size: 0.8125rem;
}

.sheet,
#details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.sheet {
  position: relative;
  margin-top: -24px;
  padding: 20px 16px;
  border-radius: 28px 28px 0 0;
  background: white;
}
.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.subject {
  color: var(--brand-text);
  font-size: 0.8125rem;
  font-weight: 700;
}
#arrival {
  color: var(--text-secondary);
}
.eta {
  flex: none;
  min-width: 60px;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--brand-fill);
  color: var(--brand-text);
  font-size: 0.75rem;
  text-align: center;
}
.eta strong {
  display: block;
  font-size: 1.5rem;
  line-height: 1.1;
}
.eta:empty {
  display: none;
}

.steps {
  display: flex;
  gap: 6px;
  padding: 4px 0;
  list-style: none;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.steps li {
  flex: 1;
}
.steps li::before {
  content: "";
  display: block;
  height: 5px;
  margin-bottom: 6px;
  border-radius: 3px;
  background: var(--border);
}
.steps .done,
.steps [aria-current] {
  color: var(--text);
}
.steps .done::before {
  background: var(--brand);
}
.steps [aria-current]::before {
  background: linear-gradient(90deg, var(--brand) 55%, var(--brand-fill) 0);
}

.notice {
  padding: 12px;
  border-radius: 16px;
  background: #fff4e1;
  font-size: 0.8125rem;
}
.card {
  padding: 12px;
  border-radius: 20px;
  background: var(--fill);
}
.driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.driver p {
  flex: 1 1 120px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.driver strong {
  display: block;
  color: var(--text);
  font-size: 0.875rem;
}
.avatar {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 2px solid var(--brand);
  border-radius: 50%;
  background: var(--brand-fill);
  color: var(--brand-text);
  font-weight: 700;
}
.plate {
  padding: 4px 8px;
  border: 2px solid;
  border-radius: 8px;
  background: white;
  font-weight: 700;
  white-space: nowrap;
}
.stops {
  display: grid;
  gap: 12px;
}
.stops div {
  position: relative;
  padding-left: 32px;
}
.stops div::before {
  content: "";
  position: absolute;
  top: 12px;
  left: 4px;
  width: 8px;
  height: 8px;
  border: 4px solid;
  border-radius: 50%;
}
.stops dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.stops dd {
  color: var(--text);
  font-weight: 700;
}

.emergency {
  padding: 14px 24px;
  border-radius: 28px;
  background: var(--fill-strong);
  color: var(--error);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.emergency:active {
  opacity: 0.7;
}
footer {
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}

.ending {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 24px 24px 96px;
  text-align: center;
}
.ending img {
  width: 132px;
  height: 132px;
  margin-bottom: 12px;
  padding: 26px;
  border-radius: 66px;
  background: var(--brand-fill);
  object-fit: contain;
  overflow: visible;
}
.ending p {
  margin-bottom: 16px;
  color: var(--text-secondary);
}
