import type { JournalDevice } from '../../../libs/ports/journal';

export const journalDevice: JournalDevice = {};
