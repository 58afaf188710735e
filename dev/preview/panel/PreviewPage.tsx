import {useRef, useState, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {
  getDeviceState,
  subscribeToDeviceState,
} from '../../standIns/deviceState';
import {DeviceActions} from './DeviceActions';
import {DeviceSettings} from './DeviceSettings';
import {OptionGroup} from './OptionGroup';
import {SharedItems} from './SharedItems';
import {TestLogins} from './TestLogins';

const SCREEN_SIZES = {
  small: {width: 320, height: 568},
  regular: {width: 390, height: 844},
};

export function PreviewPage(): ReactElement {
  const state = useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  const [screenSize, setScreenSize] =
    useState<keyof typeof SCREEN_SIZES>('regular');
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getAppWindow = () => frameRef.current!.contentWindow!;

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Ronda"
        src={`/app.html${window.location.search}`}
        {...SCREEN_SIZES[screenSize]}
      />
      <aside>
        <h1>
          <img src="/logo.svg" alt="" /> Ronda preview
        </h1>
        <TestLogins getAppWindow={getAppWindow} />
        <section>
          <h2>Phone</h2>
          <DeviceSettings state={state} />
          <OptionGroup
            label="Screen"
            options={[
              ['regular', '390 wide'],
              ['small', '320 wide'],
            ]}
            value={screenSize}
            onChange={setScreenSize}
          />
          <DeviceActions getAppWindow={getAppWindow} />
        </section>
        <SharedItems items={state.sharedItems} getAppWindow={getAppWindow} />
      </aside>
    </main>
  );
}
