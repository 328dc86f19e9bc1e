import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { communityAdapters } from './community/adapters';
import { createFunctions } from './create';
import { journalAdapters } from './journal/adapters';
import { premiumAdapters } from './premium/adapters';

initializeApp();

const context = { db: getFirestore(), auth: getAuth(), now: Date.now };

module.exports = createFunctions({
  ...context,
  ...journalAdapters(context),
  ...premiumAdapters(),
  ...communityAdapters(),
});
