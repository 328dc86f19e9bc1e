import { DEMO_PROJECT } from '../../scripts/support/project';

/** The links that the Auth emulator would have mailed to an address. */
export async function linksSentTo(address) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT}/oobCodes`,
  );
  return (await response.json()).oobCodes
    .filter(({ email, newEmail }) => (newEmail ?? email) === address)
    .map(({ oobLink }) => oobLink);
}
