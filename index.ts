import './global.css';
import { registerRootComponent } from 'expo';
import { createApp } from '~/app/createApp';
import { createCrashLog, createNativeServices } from '~/services/native';

registerRootComponent(createApp(createCrashLog(), createNativeServices));
