import '@expo/metro-runtime';

import { createHttpBackend } from '@/api/httpBackend';
import { serverAddress } from '@/api/serverAddress';
import { createWebSocketClient } from '@/api/webSocketClient';
import { registerApp } from '@/Root';

// Under `npm run dev` the page comes from Metro, which is not where the API is.
const address = process.env.EXPO_PUBLIC_DEV_API_URL ?? serverAddress();

registerApp({ backend: createHttpBackend(address), socket: createWebSocketClient(address) });
