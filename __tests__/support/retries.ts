/** For tests with live listeners, whose streams the Firestore emulator now and then breaks. */
export const RETRIES = Number(process.env.RETRIES ?? 1);
