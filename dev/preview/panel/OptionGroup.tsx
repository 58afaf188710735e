import type {ReactElement} from 'react';

interface Props<Value> {
  label: string;
  options: [value: NoInfer<Value>, label: string][];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function OptionGroup<Value>(props: Props<Value>): ReactElement {
  return (
    <div className="option-group" role="group" aria-label={props.label}>
      <span>{props.label}</span>
      <div>
        {props.options.map(([value, label]) => (
          <button
            key={label}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
