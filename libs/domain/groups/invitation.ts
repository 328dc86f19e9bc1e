import { findInviteCode, formatInviteCode } from './inviteCode';

// Also named in Info.plist and AndroidManifest.xml.
const APP_SCHEME = 'daywick';

/** `site` is the operator's https address, if they have one. */
export function invitationLink(code: string, site?: string) {
  const root = site ? site.replace(/\/*$/, '/') : `${APP_SCHEME}://`;
  return `${root}join/${formatInviteCode(code)}`;
}

/** Null for a link that is not an invitation. */
export function codeInLink(link: string) {
  const [, code] = /\/join\/([^/?#]+)/i.exec(link) ?? [];
  return code ? findInviteCode(code) : null;
}
