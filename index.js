import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceDependencies } from './deviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => <App {...dependencies} />);
