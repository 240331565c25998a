import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { DatePickerProps } from '../../../app/src/services';

export function DatePicker({
  title,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const [day, setDay] = useState(value);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="date-dialog"
      aria-label="Choose a date"
      onCancel={onCancel}
    >
      <form action={() => onPick(day)}>
        <label>
          {title}
          <input
            type="date"
            required
            value={day}
            min={earliest ?? '1000-01-01'}
            max={latest ?? '9999-12-31'}
            onChange={event => setDay(event.target.value)}
          />
        </label>
        <div>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>Done</button>
        </div>
      </form>
    </dialog>
  );
}
