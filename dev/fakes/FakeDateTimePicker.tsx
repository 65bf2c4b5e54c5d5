import {format, parse} from 'date-fns';
import {useState} from 'react';
import {createPortal} from 'react-dom';

import type {DateTimePickerProps} from '../../src/contexts/deviceTypes';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function showDialog(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));

  return createPortal(
    <dialog
      ref={showDialog}
      className="picker"
      aria-label={title}
      onCancel={onCancel}>
      <form action={() => onConfirm(parse(text, inputFormat, value))}>
        <label>
          {title}
          <input
            type={mode}
            required
            min={minimumDate && format(minimumDate, inputFormat)}
            value={text}
            onChange={event => setText(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
