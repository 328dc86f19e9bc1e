import type { JournalDevice } from '../../libs/ports/journal';

export const journalStandIns: JournalDevice = {};
