import { portsFrom } from '../../scripts/support/project';

// The emulators' ports follow the page's own, so one build works wherever it is served.
export const ports = portsFrom(location.port);
