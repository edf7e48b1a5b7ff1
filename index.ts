import {deviceServices} from '@services/device';
import {registerRootComponent} from 'expo';
import {createApp} from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");

registerRootComponent(createApp(deviceServices({apiUrl})));
