import './preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/lib/device/deviceServices';

import { browserStandIns } from './stand-ins/browserStandIns';

const services = Platform.OS === 'web' ? { ...deviceServices, ...browserStandIns } : deviceServices;

registerRootComponent(() => <App services={services} />);
