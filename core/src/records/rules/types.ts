import type { Create, Entity, Fields, Row, Update } from '../../schemas';
import type { Step } from '../step';

/** What a kind of record does beyond storing its fields. */
export interface Rules<E extends Entity> {
  /** Amends a change before any of it is merged. */
  prepare?<C extends Create<E> | Update<E>>(step: Step, change: C): C;
  /** Defaults that depend on the owner, the day or the other fields. */
  defaults?(step: Step, fields: Fields<E>): Partial<Row<E>>;
  /**
   * Gives the row to store, and changes other rows to agree with it. `given`
   * is what the change itself set; `before` is absent for a new row.
   */
  settle?(
    step: Step,
    row: Row<E>,
    before: Row<E> | undefined,
    given: Fields<E>,
  ): Row<E>;
  /** Runs once the row has been stored or removed. */
  changed?(step: Step, row: Row<E>, isNew: boolean): void;
  checkDelete?(row: Row<E>): void;
  /** What a phone may resend of its copy to a restored server, if not all. */
  recoverable?(held: Row<E>, restored: Row<E>): Fields<E>;
}
