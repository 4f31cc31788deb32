import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createStoreBilling } from './src/device/billing';
import { createPhoneServices } from './src/phoneServices';

// A build without an address still opens, offline, since help must work whatever else is wrong.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const billing = createStoreBilling(process.env.EXPO_PUBLIC_SUBSCRIPTION_ID ?? '');

const services = { ...createPhoneServices(apiUrl), billing };
registerRootComponent(() => <App services={services} />);
