import { installIfNeeded } from './support.js';

installIfNeeded();
