import type {ReactElement} from 'react';
import testLogins from '../../testLogins.json';

interface Props {
  getAppWindow: () => Window;
}

export function TestLogins({getAppWindow}: Props): ReactElement {
  function fillInput(selector: string, text: string): void {
    const input = getAppWindow().document.querySelector(selector);
    if (input) {
      // React ignores a value that is set through the element's own property.
      Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
      input.dispatchEvent(new Event('input', {bubbles: true}));
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      <p>Each fills in the sign-in form. A private window is a second phone.</p>
      <div className="logins">
        {testLogins.map(({email, password, displayName, description}) => (
          <button
            key={email}
            title={`${email} / ${password}`}
            onClick={() => {
              fillInput('input[type=email]', email);
              fillInput('input[type=password]', password);
            }}>
            <strong>{displayName}</strong>
            {description}
          </button>
        ))}
      </div>
    </section>
  );
}
