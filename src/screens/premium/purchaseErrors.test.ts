import { t } from 'i18next';
import { errorText } from '../../../libs/localization';
import { unreachable } from '../../../libs/ports/errors';
import { PURCHASE_ERRORS } from './purchaseErrors';

test('a timeout before the checkout opens raises no doubt about a charge', () => {
  expect(t(errorText(unreachable('timeout'), PURCHASE_ERRORS))).toMatch(/^We couldn’t reach/);
});
