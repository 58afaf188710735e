import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createDeviceControls} from '../standIns/deviceControls';
import {updateDeviceState} from '../standIns/deviceState';
import {loadFileStore} from '../standIns/fileStore';
import {installFontScaleSimulation} from '../standIns/fontScale';
import {installSignalSimulation} from '../standIns/network';
import {createStandInServices} from '../standIns/services';

async function launchApp(): Promise<void> {
  const apiUrl = new URLSearchParams(window.location.search).get('apiUrl');
  if (apiUrl === null) {
    throw new Error('The page URL lacks the apiUrl query parameter');
  }
  const services = createStandInServices(apiUrl);
  window.rondaDevice = createDeviceControls(services);
  updateDeviceState({appStatus: 'active'});
  installSignalSimulation();
  installFontScaleSimulation();
  await Promise.all([
    loadFileStore(),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}

void launchApp();
