/** A member's words must not be able to move the cursor or reorder the operator's screen. */
export const quoted = (text: string) =>
  JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\ufffd');
