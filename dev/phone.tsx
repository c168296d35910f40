/** The entry of a debug build: the phone's own services, with the local billing. */
import { AppRegistry } from 'react-native';
import app from '../app.json';
import { Rackpocket } from '../src/app/Rackpocket';
import { phoneServices } from '../src/platform';
import { createLocalBilling } from './billing';

const phone = phoneServices();
const services = { ...phone, billing: createLocalBilling(phone) };

AppRegistry.registerComponent(app.name, () => () => <Rackpocket services={services} />);
