const DIGIT_RUNS = ["01234567890", "09876543210"];

/** The server's `weak_pin` rule, so that the form refuses a PIN before its confirmation and before an SMS is sent. */
export const isWeakPin = (pin) => new Set(pin).size === 1 || DIGIT_RUNS.some((run) => run.includes(pin));
