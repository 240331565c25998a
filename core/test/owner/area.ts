import type { Replica } from '../../src/records';
import type { Change } from '../../src/schemas';
import type { memoryAccount } from '../memoryAccount';

type Home = ReturnType<typeof memoryAccount>;

/** What the owner sees when acting. It may be an offline phone's older copy. */
export interface Screen {
  records: Replica;
  today: string;
  /** One at random, or undefined if there is none. */
  pick<T>(options: readonly T[]): T;
}

/** One part of the app, as the test of random owner actions plays it. */
export interface Area {
  furnish(home: Home): void;
  /** Each calls what its screen calls. Nothing means that it does not apply. */
  actions: Record<
    string,
    (screen: Screen) => { changes: Change[]; undo?: Change[] } | undefined
  >;
  /** Asserts what must hold after every edit. */
  check(home: Home): void;
  /** What an Undo must bring back, free of ids and times that it cannot. */
  shown(records: Replica, today: string): unknown;
}
