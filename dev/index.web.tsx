// The dev entry in a browser. A wide window gets a phone frame, which loads this entry again.
import '../global.css';
import { registerRootComponent } from 'expo';
import { browserServices } from './browser/services';
import { Workbench } from './browser/Workbench';
import { createDevApp } from './standIns/createDevApp';

const dark = matchMedia('(prefers-color-scheme: dark)');
const followScheme = (): boolean => document.documentElement.classList.toggle('dark', dark.matches);
dark.addEventListener('change', followScheme);
followScheme();
document.documentElement.style.colorScheme = 'light dark';

const framed = window.innerWidth >= 800 && window.parent === window;
registerRootComponent(framed ? Workbench : createDevApp(browserServices()));
