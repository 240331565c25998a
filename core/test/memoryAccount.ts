import { applyEdit, create, makeEdit } from '../src/records';

import { newReplica } from './newReplica';

export const TODAY = '2027-01-07';

/** A new account in memory, edited through the same rules as a phone's. */
export function memoryAccount(currency = 'USD') {
  let time = Date.parse(TODAY);
  const now = () => new Date(++time).toISOString();

  const home = {
    replica: newReplica(now(), currency),
    today: TODAY,
    edits: [] as any[],
    save(...edited: any[]) {
      const edit = makeEdit(home.replica, edited, {
        now: now(),
        today: home.today,
      });
      home.replica = applyEdit(home.replica, edit);
      home.edits.push(edit);
    },
    add(entity: any, fields: any): string {
      const change = create(entity, fields);
      home.save(change);
      return change.id;
    },
    rows: (entity: string): any[] =>
      Object.values((home.replica.tables as any)[entity]),
    item: (id: string) => home.replica.tables.items[id],
    named: (entity: string, name: string) =>
      home.rows(entity).find(row => row.name === name),
  };
  return home;
}
