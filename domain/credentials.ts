import { email, keyOf, object, problem, string, type InferType } from './validation';

export const CODE = { digits: 6, minutes: 10, tries: 5 } as const;
export const CODE_CHANNELS = ['email', 'sms'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

export const MIN_PASSWORD_LENGTH = 8;

/** The digits of a code as it was typed or pasted: "123 456", or in full-width figures. */
export const digitsOf = (typed: string) => typed.normalize('NFKC').replace(/\D/g, '');

const anyPassword = () => string().max(200);
const newPassword = () => anyPassword().min(MIN_PASSWORD_LENGTH).required();

const code = () =>
  string()
    .transform((value: unknown) => (typeof value === 'string' ? digitsOf(value) : value))
    .length(CODE.digits, problem('auth.problems.codeLength', { digits: CODE.digits }))
    .required();

export const addressSchema = object({ email: email().required() });
export const codeSchema = object({ code: code() });

export const signInSchema = addressSchema.shape({ password: anyPassword().required() });
export const signUpSchema = addressSchema.shape({ password: newPassword() });
export const codeRequestSchema = addressSchema.shape({
  channel: keyOf(CODE_CHANNELS).default('email'),
});
export const codeSignInSchema = addressSchema.shape({ code: code() });
export const resetSchema = codeSignInSchema.shape({ password: newPassword() });

export const passwordChangeSchema = (hasPassword: boolean) =>
  object({
    currentPassword: hasPassword ? anyPassword().required() : anyPassword().default(''),
    password: newPassword(),
  });

export type Credentials = InferType<typeof signInSchema>;
export type CodeRequest = InferType<typeof codeRequestSchema>;
export type CodeSignIn = InferType<typeof codeSignInSchema>;
export type PasswordReset = InferType<typeof resetSchema>;
export type PasswordChange = InferType<ReturnType<typeof passwordChangeSchema>>;
