import {useState} from 'react';
import type {ReactElement} from 'react';

interface Props {
  getAppWindow: () => Window;
}

const ACTIONS: Record<string, (appWindow: Window) => Promise<void>> = {
  'Kill and reopen': async appWindow => {
    await appWindow.rondaDevice.saveDatabases();
    appWindow.location.reload();
  },
  'Background fetch': ({rondaDevice}) => rondaDevice.runBackgroundFetch(),
  'Expire plan': ({rondaDevice}) => rondaDevice.expireSubscription(),
  'Empty cache': ({rondaDevice}) => rondaDevice.clearCache(),
};

export function DeviceActions({getAppWindow}: Props): ReactElement {
  const [outcome, setOutcome] = useState('');
  return (
    <div className="actions">
      {Object.entries(ACTIONS).map(([label, runAction]) => (
        <button
          key={label}
          onClick={() =>
            runAction(getAppWindow()).then(
              () => setOutcome(`${label}: done`),
              error => setOutcome(`${label}: ${error}`),
            )
          }>
          {label}
        </button>
      ))}
      <output>{outcome}</output>
    </div>
  );
}
