import { localDay } from '../src/basics/dates';
import {
  applyEdit,
  emptyReplica,
  newId,
  type Replica,
  starterChanges,
} from '../src/records';
import { userSchema, withDefaults } from '../src/schemas';

/** The records of an account that was opened at `now`. */
export function newReplica(now: string, currency = 'USD'): Replica {
  const user = withDefaults(userSchema, {
    id: newId(),
    email: 'owner@example.com',
    currency,
    idleDays: 90,
    createdAt: now,
    updatedAt: now,
  });
  return applyEdit(emptyReplica(user), {
    id: newId(),
    updatedAt: now,
    today: localDay(now),
    changes: starterChanges(),
  });
}
