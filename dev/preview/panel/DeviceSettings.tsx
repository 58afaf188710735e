import type {ReactElement} from 'react';
import {updateDeviceState} from '../../standIns/deviceState';
import type {DeviceState} from '../../standIns/types';
import {OptionGroup} from './OptionGroup';

interface Props {
  state: DeviceState;
}

export function DeviceSettings({state}: Props): ReactElement {
  function renderSetting<Key extends keyof DeviceState>(
    label: string,
    key: Key,
    options: [DeviceState[Key], string][],
  ): ReactElement {
    return (
      <OptionGroup
        label={label}
        options={options}
        value={state[key]}
        onChange={value => updateDeviceState({[key]: value})}
      />
    );
  }

  return (
    <>
      {renderSetting('Signal', 'isOnline', [
        [true, 'Online'],
        [false, 'No signal'],
      ])}
      {renderSetting('App', 'appStatus', [
        ['active', 'Foreground'],
        ['inactive', 'App switcher'],
        ['background', 'Background'],
      ])}
      {renderSetting('GPS', 'gps', [
        ['available', 'Fix'],
        ['searching', 'Searching'],
        ['off', 'Off'],
        ['denied', 'Denied'],
      ])}
      {renderSetting('Camera', 'camera', [
        ['available', 'Available'],
        ['busy', 'Busy'],
        ['missing', 'Missing'],
        ['failed', 'Failed'],
        ['corrupting', 'Corrupt photos'],
      ])}
      {renderSetting('Camera access', 'cameraPermission', [
        ['granted', 'Granted'],
        ['denied', 'Denied'],
      ])}
      {renderSetting('Library access', 'photoLibraryPermission', [
        ['granted', 'Granted'],
        ['denied', 'Denied'],
      ])}
      {renderSetting('Biometrics', 'biometryKind', [
        ['face', 'Face'],
        ['fingerprint', 'Fingerprint'],
        ['none', 'None'],
      ])}
      {renderSetting('Unlock', 'biometricResult', [
        ['verified', 'Verified'],
        ['failed', 'Failed'],
        ['canceled', 'Canceled'],
        ['unavailable', 'No passcode'],
      ])}
      {renderSetting('Billing', 'billing', [
        ['grant', 'Grant'],
        ['order', 'Await payment'],
        ['refuse', 'Refuse'],
      ])}
      {renderSetting('Storage', 'isStorageFull', [
        [false, 'Free'],
        [true, 'Full'],
      ])}
      {renderSetting('Database', 'isDatabaseFull', [
        [false, 'Free'],
        [true, 'Full'],
      ])}
      {renderSetting('Text size', 'fontScale', [
        [1, '100%'],
        [1.3, '130%'],
      ])}
    </>
  );
}
