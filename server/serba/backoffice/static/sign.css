.sign-hint {
  margin: 1.5rem;
  text-align: center;
}

.sign {
  width: 120mm;
  margin: 0 auto;
  padding: 10mm;
  border: 2mm solid var(--tblr-primary);
  border-radius: 10mm;
  background: white;
  text-align: center;
  overflow-wrap: anywhere;
}

.sign .wordmark {
  font-size: 2.5rem;
}

.sign :is(h1, h2, p) {
  margin: 1mm 0;
}

.sign img {
  width: 100%;
}

@media print {
  .sign-hint {
    display: none;
  }
}
