import {format, parse} from 'date-fns';
import {useState} from 'react';
import type {FormEvent, ReactElement} from 'react';
import {Modal} from 'react-native';
import type {DateTimePickerProps} from '../../src/services';

const INPUT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

export function DateTimePickerStandIn(
  props: DateTimePickerProps,
): ReactElement {
  const {mode, value} = props;
  const pattern = INPUT_PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    props.onConfirm(parse(text, pattern, value));
  }

  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div
        className="picker-backdrop"
        onClick={event => event.stopPropagation()}>
        <form className="picker" onSubmit={handleSubmit}>
          <label>
            {props.title}
            <input
              required
              data-testid="date-time-picker"
              type={mode}
              value={text}
              onChange={event => setText(event.target.value)}
            />
          </label>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
