/** The entry of a release build: the phone's own services, with the store's billing. */
import { AppRegistry } from 'react-native';
import app from './app.json';
import { phoneBilling } from './modules/store-billing';
import { Rackpocket } from './src/app/Rackpocket';
import { phoneServices } from './src/platform';

const phone = phoneServices();
const services = { ...phone, billing: phoneBilling(phone) };

AppRegistry.registerComponent(app.name, () => () => <Rackpocket services={services} />);
