const MINUS_SIGN = "\u2212";
const CURRENCY_PREFIX = /^(rp\.?|idr)/i;
const ZERO_FRACTION = /[.,](-|0{1,2})$/;
const WHOLE_AMOUNT = /^(\d{1,12}|\d{1,3}([.,]\d{3}){1,3})$/;

export const groupThousands = (amount) => String(amount).replace(/\B(?=(\d{3})+$)/g, ".");

export const formatRupiah = (amount) => `${amount < 0 ? MINUS_SIGN : ""}Rp${groupThousands(Math.abs(amount))}`;

export const formatSignedRupiah = (amount) => `${amount > 0 ? "+" : ""}${formatRupiah(amount)}`;

/** Returns the whole rupiah amount in `text`, or null if it is negative, fractional or not a number. */
export const parseAmount = (text) => {
  const numberText = text
    .replace(/[\s\u200e\u202a-\u202e]/g, "")
    .replace(CURRENCY_PREFIX, "")
    .replace(ZERO_FRACTION, "");
  return WHOLE_AMOUNT.test(numberText) ? Number(numberText.replace(/[.,]/g, "")) : null;
};

const isOneCharacterEdit = (text, previousText) => {
  const [shorterText, longerText] = text.length < previousText.length ? [text, previousText] : [previousText, text];
  return [...longerText].some((_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText);
};

/**
 * Returns the text of an amount field after an edit. Typing or deleting one digit regroups the digits, and a valid
 * pasted amount is normalized. Any other text is kept, so that "50.000,50" never becomes 5.000.050.
 */
export const formatAmountInput = (text, previousText) => {
  const isKeystroke = isOneCharacterEdit(text, previousText);
  if (isKeystroke && !/^[\d.]*$/.test(text + previousText)) return text;

  const amount = parseAmount(isKeystroke ? text.replaceAll(".", "") : text);
  return amount === null ? text : groupThousands(amount);
};
