import { App } from '@self-care/app/src/App';
import { createPhoneServices } from '@self-care/app/src/phoneServices';
import { registerRootComponent } from 'expo';
import { trialBilling } from '../fakes/trialBilling';

const services = {
  ...createPhoneServices(String(process.env.EXPO_PUBLIC_API_URL)),
  billing: trialBilling,
};
registerRootComponent(() => <App services={services} />);
