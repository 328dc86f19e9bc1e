const COMMON = ['gmail.com', 'hotmail.com', 'outlook.com', 'yahoo.com', 'icloud.com'];

/** Real providers that are one slip from a common one. */
const LOOK_ALIKES = ['mail.com', 'email.com', 'ymail.com'];

/** One letter added, dropped or changed, or two swapped. */
function isOneSlipFrom(meant: string, typed: string) {
  const at = [...`${meant} `].findIndex((letter, index) => letter !== typed[index]);
  const [rest, typedRest] = [meant.slice(at), typed.slice(at)];
  return (
    [rest, rest.slice(1)].includes(typedRest.slice(1)) ||
    [rest.slice(1), rest.replace(/(.)(.)/, '$2$1')].includes(typedRest)
  );
}

/** The address that was probably meant, if this one just misses a common provider. */
export function correctedEmail(email: string) {
  const [name, domain = ''] = email.trim().toLowerCase().split('@');
  const isKnown = [...COMMON, ...LOOK_ALIKES].includes(domain);
  const meant = !isKnown && COMMON.find(common => isOneSlipFrom(common, domain));
  return name && meant ? `${name}@${meant}` : null;
}
