import {registerRootComponent} from 'expo';
import {createDeviceAdapters} from './src/adapters';
import {createApp} from './src/App';

registerRootComponent(createApp(createDeviceAdapters()));
