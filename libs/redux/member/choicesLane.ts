import * as v from 'valibot';
import { HOUR_MS } from '../../domain/localDate';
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
  alsoWrite({ saved, madeAt, now }) {
    // The rules refuse holds from over a day before `createdAt`, so a record that is sent late is dated back.
    const isLate = now - madeAt > HOUR_MS;
    return saved ? {} : { isPrivate: true, createdAt: isLate ? madeAt : SERVER_TIME };
  },
});
