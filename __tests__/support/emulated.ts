import { waitOutMidnight } from './midnight';

beforeAll(waitOutMidnight);
beforeEach(waitOutMidnight);
