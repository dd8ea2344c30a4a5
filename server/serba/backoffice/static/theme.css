/* Serba's colours and type on top of Tabler, the style sheet that SQLAdmin ships. */
@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url("fonts/Poppins-Regular.ttf");
}
@font-face {
  font-family: Poppins;
  font-weight: 500 700;
  src: url("fonts/Poppins-SemiBold.ttf");
}
:root,
[data-bs-theme="light"] {
  --brand: #f25100;
  --accent: #ff991c;
  --brand-text: #c2410c;
  --brand-fill: #ffeddc;
  --text: #111827;
  --text-secondary: #5b6472;
  --page: #f5f7fa;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --input-border: #8b929e;
  --error: #b91c1c;
  --tblr-primary: var(--brand-text);
  --tblr-primary-rgb: 194, 65, 12;
  --tblr-primary-darken: #9a3412;
  --tblr-danger: var(--error);
  --tblr-danger-rgb: 185, 28, 28;
  --tblr-link-color: var(--brand-text);
  --tblr-link-color-rgb: 194, 65, 12;
  --tblr-link-hover-color-rgb: 154, 52, 18;
  --tblr-secondary: var(--text-secondary);
  --tblr-body-color: var(--text);
  --tblr-border-radius: 10px;
  --tblr-font-sans-serif: Poppins, sans-serif;
  --tblr-body-font-family: Poppins, sans-serif;
  margin: 0;
}
body {
  background: var(--page);
  font-feature-settings: normal;
}
h1 {
  margin: 0;
  font-size: 24px;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
.wordmark {
  color: var(--brand);
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.03em;
}
.wordmark span {
  color: var(--accent);
}
.card {
  min-width: 0;
  overflow: hidden;
  border-radius: 16px;
}
.card-title {
  margin: 0;
  font-size: 16px;
}
.card-urgent {
  border: 2px solid var(--error);
}
.card-urgent .card-header {
  background: var(--error);
}
.card-urgent .card-header * {
  color: white;
}
.btn {
  padding-inline: 20px;
  border-radius: 999px;
}
.btn-sm {
  padding: 4px 12px;
}
.form-control,
.form-select,
.form-check-input {
  border-color: var(--input-border);
}
/* The default cross in an invalid field looks like a button that clears it. */
.form-control.is-invalid {
  background-image: none;
}
.form-control::placeholder {
  color: var(--text-secondary);
}
.form-check-input[type="checkbox"] {
  border-radius: 4px;
}
.form-hint {
  margin-top: 4px;
  font-size: 12px;
}
.field-error {
  margin-top: 4px;
  color: var(--error);
}
.table {
  font-size: 13px;
}
.table td {
  max-width: 360px;
  overflow-wrap: break-word;
}
.table thead th {
  font-size: 11px;
}
.table .column-money {
  text-align: right;
  white-space: nowrap;
}
.table-fixed {
  table-layout: fixed;
}
.column-code .value-code {
  overflow-wrap: break-word;
}
.column-thumbnail {
  width: 1%;
}
.value-code {
  font-family: var(--tblr-font-monospace);
  overflow-wrap: anywhere;
}
.tag {
  display: inline-block;
  height: auto;
  padding: 2px 10px;
  border: 0;
  border-radius: 999px;
  box-shadow: none;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}
.notice .ti {
  font-size: 20px;
}
.tone-neutral {
  background: var(--fill);
  color: var(--text-secondary);
}
.tone-brand {
  background: var(--brand-text);
  color: white;
}
.tone-success {
  background: #dff3e3;
  color: #047857;
}
.tone-pending {
  background: #fff4e1;
  color: #b45309;
}
.tone-error {
  background: #ffe5e5;
  color: var(--error);
}
.icon-box,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  max-width: none;
  height: 44px;
  border-radius: 12px;
  background: var(--brand-fill);
  color: var(--brand);
  font-size: 22px;
  object-fit: cover;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--text);
  text-decoration: none;
}
.chips a:hover,
.chips a[aria-current] {
  border-color: var(--brand);
  background: var(--brand-fill);
  color: var(--brand-text);
}
.secret {
  display: block;
  padding: 16px;
  border-radius: 12px;
  background: var(--fill);
  font-family: var(--tblr-font-monospace);
  overflow-wrap: anywhere;
  user-select: all;
}
