import type { Services } from '../ports/services';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
