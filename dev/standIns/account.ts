import type { AccountDevice } from '../../libs/ports/account';

export const accountStandIns: AccountDevice = {};
