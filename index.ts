import '@expo/metro-runtime';

import { createHttpBackend } from './api/httpBackend';
import { serverAddress } from './api/serverAddress';
import { createWebSocketClient } from './api/webSocketClient';
import { registerApp } from './Root';

const address = serverAddress();

registerApp({ backend: createHttpBackend(address), socket: createWebSocketClient(address) });
