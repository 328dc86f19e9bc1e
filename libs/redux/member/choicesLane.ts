import * as v from 'valibot';
import { choicesSchema, users, type Member, type MemberChoices } from '../../domain/member';
import { SERVER_TIME } from '../../ports/backend';
import { settingsLane } from '../core/outbox/settingsLane';

export const choicesLane = settingsLane<Member, Partial<MemberChoices>>({
  kind: 'choices',
  // Checked but not parsed, which would fill in the settings that the change leaves alone.
  format: {
    schema: v.custom<Partial<MemberChoices>>(changes => v.is(v.partial(choicesSchema), changes)),
  },
  collection: users,
  selectSaved: state => state.member.record,
  createsMember: true,
  alsoWrite: ({ saved }) => (saved ? {} : { isPrivate: true, createdAt: SERVER_TIME }),
});
