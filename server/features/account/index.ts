import { roleSchema } from '@/domain/profile';
import type { Feature } from '@/server/platform/feature';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { deleteAccount, fileRemover } from './deletion';
import { editProfile, saveProfile, switchRole } from './profile';

export const account: Feature = {
  routes: [
    route('PUT', '/profile', 'account', ({ ctx, caller, body, language }) =>
      saveProfile(ctx, caller.id, body, language),
    ),
    route('PATCH', '/profile', 'profile', ({ ctx, caller, body, language }) =>
      editProfile(ctx, caller.id, body, language),
    ),
    route('PUT', '/profile/role', 'profile', ({ ctx, caller, body }) =>
      switchRole(ctx, caller.profile, parse(roleSchema, body).activeRole),
    ),
    route('DELETE', '/account', 'account', ({ ctx, caller }) => deleteAccount(ctx, caller)),
  ],
  workers: [fileRemover],
};
