import '@expo/metro-runtime';

import { createRef } from 'react';

import { createHttpBackend } from '@/api/httpBackend';
import { serverAddress } from '@/api/serverAddress';
import { createWebSocketClient } from '@/api/webSocketClient';
import { registerApp } from '@/Root';

import { SandboxSheet, type SandboxSheetHandle } from './SandboxSheet';
import { createSandboxStore } from './sandboxStore';

// Under `npm run dev` the page comes from Metro, which is not where the API is.
const address = process.env.EXPO_PUBLIC_DEV_API_URL ?? serverAddress();
const storeSheet = createRef<SandboxSheetHandle>();

registerApp(
  {
    backend: createHttpBackend(address),
    socket: createWebSocketClient(address),
    billing: createSandboxStore(async (plan) => storeSheet.current?.ask(plan) ?? 'fail'),
  },
  <SandboxSheet ref={storeSheet} />,
);
